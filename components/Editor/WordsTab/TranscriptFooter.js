import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../constants/theme';
import {countSpeechlessAssets} from '../../../tools/editing/footageStatus';
import {formatCount} from '../../../tools/format';
import Hint from '../Hint';
import UsageHint from './UsageHint';

const TranscriptFooter = ({shoot, hasUsageHint}) => {
  const speechlessCount = countSpeechlessAssets(shoot);
  return (
    <View style={styles.footer}>
      {speechlessCount > 0 && (
        <Hint
          icon="volume-mute-outline"
          iconColor="warning"
          text={`No English speech was recognised in ${formatCount(speechlessCount, 'clip')}. That footage plays whole.`}
        />
      )}
      {hasUsageHint && <UsageHint />}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm},
});

export default memo(TranscriptFooter);
