import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../constants/theme';
import {countSpeechlessAssets} from '../../../tools/editing/footageStatus';
import {formatCount, formatDuration} from '../../../tools/format';
import {
  listKeptFillers,
  removeFillers,
  summarizeAutoCut,
} from '../../../tools/timeline/wordOperations';
import Button from '../../common/Button';
import {useEditor} from '../EditorContext';
import Hint from '../Hint';
import PendingFootageHint from '../PendingFootageHint';
import {shouldCheckWord} from './CorrectionSheet';

const formatAutoCut = ({removedMs, retakeCount, pauseCount}) => {
  const removedParts = [
    retakeCount > 0 && formatCount(retakeCount, 'retake'),
    pauseCount > 0 && formatCount(pauseCount, 'pause'),
  ].filter(Boolean);
  return removedParts.length > 0
    ? `Auto-cut removed ${formatDuration(removedMs)} · ${removedParts.join(', ')}`
    : 'No retakes or long pauses removed';
};

const TranscriptSummary = ({shoot, composition, onCorrectWord}) => {
  const {applyChange} = useEditor();
  const fillerCount = listKeptFillers(composition).length;
  const uncertainWords = composition.words.filter(shouldCheckWord);
  const speechlessCount = countSpeechlessAssets(shoot);
  return (
    <View style={styles.summary}>
      <Hint
        icon="cut-outline"
        iconColor="success"
        text={formatAutoCut(summarizeAutoCut(composition))}
      />
      <Hint
        icon="finger-print-outline"
        text="Tap a word to cut it. Hold it to correct it."
      />
      <PendingFootageHint shoot={shoot} />
      {speechlessCount > 0 && (
        <Hint
          icon="volume-mute-outline"
          iconColor="warning"
          text={`No English speech was recognised in ${formatCount(speechlessCount, 'clip')}. That footage plays whole.`}
        />
      )}
      {fillerCount + uncertainWords.length > 0 && (
        <View style={styles.actions}>
          {fillerCount > 0 && (
            <Button
              title={`Remove ${formatCount(fillerCount, 'filler')}`}
              icon="sparkles-outline"
              variant="tonal"
              isCompact
              onPress={() => applyChange(removeFillers)}
            />
          )}
          {uncertainWords.length > 0 && (
            <Button
              title={`Check ${formatCount(uncertainWords.length, 'word')}`}
              variant="secondary"
              isCompact
              onPress={() => onCorrectWord(uncertainWords[0].id)}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

export default memo(TranscriptSummary);
