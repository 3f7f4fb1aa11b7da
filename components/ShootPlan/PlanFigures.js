import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FRAME_RATE, PHOTO_FRAME_COUNT} from '../../constants/video';
import {formatDuration, pluralizeNoun} from '../../tools/format';
import {countWords, getSpokenDurationMs} from '../../tools/shoots/script';
import {getMainDurationMs} from '../../tools/shoots/shootModel';
import FigureTile from '../common/FigureTile';

const RECAP_PHOTO_DURATION_MS = (PHOTO_FRAME_COUNT / FRAME_RATE) * 1000;

/** Returns the values by label, or null for a shoot with nothing to count. */
const getFigures = ({isRecap, script, paceWpm, shotList, assets}) => {
  const activeAssets = assets.filter(
    asset => !asset.isArchived && asset.status !== 'failed',
  );
  if (isRecap) {
    const photoCount = activeAssets.filter(({kind}) => kind === 'photo').length;
    return {
      [pluralizeNoun(photoCount, 'Photo')]: photoCount,
      Length: formatDuration(photoCount * RECAP_PHOTO_DURATION_MS),
    };
  }
  if (script) {
    const wordCount = countWords(script);
    return {
      [pluralizeNoun(wordCount, 'Word')]: wordCount,
      Length: formatDuration(getSpokenDurationMs(wordCount, paceWpm)),
      [pluralizeNoun(shotList.length, 'Shot')]: shotList.length,
    };
  }
  if (activeAssets.length === 0) {
    return null;
  }
  const mainCount = activeAssets.filter(({role}) => role === 'main').length;
  return {
    [pluralizeNoun(mainCount, 'Clip')]: mainCount,
    Length: formatDuration(getMainDurationMs(activeAssets)),
    'B-roll': activeAssets.length - mainCount,
  };
};

const PlanFigures = ({shoot}) => {
  const figures = getFigures(shoot);
  return (
    figures && (
      <View style={styles.row}>
        {Object.entries(figures).map(([label, value]) => (
          <FigureTile key={label} label={label} value={value} />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});

export default PlanFigures;
