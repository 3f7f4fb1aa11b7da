import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FRAME_RATE, PHOTO_FRAME_COUNT} from '../../constants/video';
import {formatDuration} from '../../tools/format';
import {getAssetName} from '../../tools/shoots/labels';
import {countWords, getSpokenDurationMs} from '../../tools/shoots/script';
import {isUnreviewedTake} from '../../tools/shoots/shootModel';
import SourceMark from '../Assistant/SourceMark';
import AppText from '../common/AppText';
import FigureTile from '../common/FigureTile';
import Notice from '../common/Notice';
import SyncNotice from '../Home/SyncNotice';
import TitleField from './TitleField';

const RECAP_PHOTO_DURATION_MS = (PHOTO_FRAME_COUNT / FRAME_RATE) * 1000;

const ScriptFigures = ({shoot: {script, paceWpm, shotList}}) => {
  const wordCount = useMemo(() => countWords(script), [script]);
  return (
    <View style={styles.figures}>
      <FigureTile label="Words" value={wordCount} />
      <FigureTile
        label="Length"
        value={formatDuration(getSpokenDurationMs(wordCount, paceWpm))}
      />
      <FigureTile label="Shots" value={shotList.length} />
    </View>
  );
};

const RecapFigures = ({shoot}) => {
  const photoCount = shoot.assets.filter(
    asset => asset.kind === 'photo' && asset.status !== 'failed',
  ).length;
  return (
    <View style={styles.figures}>
      <FigureTile label="Photos" value={photoCount} />
      <FigureTile
        label="Length"
        value={formatDuration(photoCount * RECAP_PHOTO_DURATION_MS)}
      />
    </View>
  );
};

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
        <SourceMark item={shoot} style={styles.idea} />
        {Boolean(shoot.idea?.summary) && (
          <AppText variant="detail" color="textSecondary" style={styles.idea}>
            {shoot.idea.summary}
          </AppText>
        )}
      </View>
      {shoot.isRecap && <RecapFigures shoot={shoot} />}
      {Boolean(shoot.script) && <ScriptFigures shoot={shoot} />}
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
  idea: {marginBottom: spacing.xs},
  figures: {flexDirection: 'row', gap: spacing.sm},
});

export default PlanSummary;
