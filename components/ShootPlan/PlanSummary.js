import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {getAssetName} from '../../tools/shoots/labels';
import {isUnreviewedTake} from '../../tools/shoots/shootModel';
import SourceMark from '../Assistant/SourceMark';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import SyncNotice from '../Home/SyncNotice';
import PlanFigures from './PlanFigures';
import TitleField from './TitleField';

const PlanSummary = ({shoot, query}) => {
  const navigation = useNavigation();
  const unreviewedTake = shoot.assets.find(isUnreviewedTake);
  const openReview = () =>
    navigation.navigate('TakeReview', {
      shootId: shoot.id,
      assetId: unreviewedTake.id,
    });
  return (
    <View style={styles.summary}>
      <View>
        <TitleField shoot={shoot} />
        <SourceMark item={shoot} style={styles.subtitle} />
        {Boolean(shoot.idea?.summary) && (
          <AppText
            variant="detail"
            color="textSecondary"
            style={styles.subtitle}>
            {shoot.idea.summary}
          </AppText>
        )}
      </View>
      <PlanFigures shoot={shoot} />
      <SyncNotice query={query} />
      {unreviewedTake && (
        <Notice
          icon="play-circle-outline"
          color="accentText"
          title={`${getAssetName(shoot, unreviewedTake)} is saved`}
          message="It joins your video once you keep it."
          action={{title: 'Review', onPress: openReview}}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  subtitle: {marginBottom: spacing.xs},
});

export default PlanSummary;
