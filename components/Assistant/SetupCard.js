import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ASSISTANT_GUIDES} from '../../constants/assistants';
import {spacing} from '../../constants/theme';
import Card from '../common/Card';
import UnderlineTabs from '../common/UnderlineTabs';
import ConnectorCode from './ConnectorCode';
import CopyField from './CopyField';
import SetupStep from './SetupStep';

const SetupCard = ({connector}) => {
  const [guideKey, setGuideKey] = useState(ASSISTANT_GUIDES[0].key);
  const guide = ASSISTANT_GUIDES.find(({key}) => key === guideKey);
  return (
    <Card hasGradient style={styles.card}>
      <UnderlineTabs
        tabs={ASSISTANT_GUIDES}
        selectedKey={guideKey}
        onSelect={setGuideKey}
      />
      <View style={styles.steps}>
        <SetupStep number={1} text={guide.menuStep} />
        <SetupStep number={2} text={guide.addressStep}>
          <CopyField name="Address" value={connector.url} />
        </SetupStep>
        <SetupStep number={3} text={guide.codeStep}>
          <ConnectorCode unusedCodeId={connector.unusedCodeId} />
        </SetupStep>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0},
  steps: {gap: spacing.lg, padding: 14},
});

export default SetupCard;
