import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../constants/theme';
import {formatCount, formatDuration} from '../../../tools/format';
import {
  listKeptFillers,
  removeFillers,
  shouldCheckWord,
  summarizeAutoCut,
} from '../../../tools/timeline/wordOperations';
import {useEditor} from '../EditorContext';
import Hint from '../Hint';
import PendingFootageHint from '../PendingFootageHint';
import InlineChip from './InlineChip';
import UsageHint from './UsageHint';

const MIN_SHOWN_DURATION_MS = 1000;

const formatAutoCut = ({removedMs, retakeCount, pauseCount}) => {
  const removedParts = [
    retakeCount > 0 && formatCount(retakeCount, 'retake'),
    pauseCount > 0 && formatCount(pauseCount, 'pause'),
  ].filter(Boolean);
  if (removedParts.length === 0) {
    return 'No retakes or long pauses removed';
  }
  const duration =
    removedMs >= MIN_SHOWN_DURATION_MS ? `${formatDuration(removedMs)} · ` : '';
  return `Auto-cut removed ${duration}${removedParts.join(', ')}`;
};

const TranscriptSummary = ({
  shoot,
  composition,
  hasUsageHint,
  onCorrectWord,
}) => {
  const {applyChange} = useEditor();
  const fillerCount = listKeptFillers(composition).length;
  const uncertainWords = composition.words.filter(shouldCheckWord);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Hint
          icon="cut-outline"
          iconColor="success"
          text={formatAutoCut(summarizeAutoCut(composition))}
          style={styles.autoCut}
        />
        <View style={styles.actions}>
          {fillerCount > 0 && (
            <InlineChip
              text={`Cut ${formatCount(fillerCount, 'filler')}`}
              isAccented
              onPress={() => applyChange(removeFillers)}
            />
          )}
          {uncertainWords.length > 0 && (
            <InlineChip
              text={`Check ${formatCount(uncertainWords.length, 'word')}`}
              isAccented
              onPress={() => onCorrectWord(uncertainWords[0].id)}
            />
          )}
        </View>
      </View>
      {hasUsageHint && <UsageHint style={styles.usageHint} />}
      <PendingFootageHint shoot={shoot} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.lg},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  autoCut: {flexGrow: 1, flexBasis: 150, minHeight: sizes.touchTarget},
  actions: {flexDirection: 'row', marginHorizontal: -3},
  usageHint: {marginTop: -spacing.xs, marginBottom: spacing.md},
});

export default memo(TranscriptSummary);
