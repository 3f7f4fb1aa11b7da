import {selectionAsync} from 'expo-haptics';
import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../../constants/theme';
import {formatSeconds, getSentenceText} from '../../../tools/editing/labels';
import {convertMsToFrames} from '../../../tools/timeline/frames';
import {getWordFrame} from '../../../tools/timeline/timeMapping';
import {
  setPauseDeleted,
  setWordsDeleted,
} from '../../../tools/timeline/wordOperations';
import IconButton from '../../common/IconButton';
import {useEditor} from '../EditorContext';
import InlineChip from './InlineChip';
import Word from './Word';

const CUT_REASON_TITLES = {retake: 'Retake', false_start: 'False start'};

const SentenceRow = ({sentence, spokenWordId, onOpenMenu, onCorrectWord}) => {
  const {playback, applyChange} = useEditor();
  const openMenu = () => onOpenMenu(sentence.id);

  const applyCut = operation => {
    selectionAsync();
    applyChange(composition => {
      // Play then starts with this sentence, so the owner hears the join.
      if (!playback.getState().isPlaying) {
        playback.seek(getWordFrame(composition, sentence.words[0].id));
      }
      return operation(composition);
    });
  };

  const renderPause = ({id, pause}) => {
    const duration = formatSeconds(convertMsToFrames(pause.durationMs));
    return (
      <InlineChip
        icon={pause.isDeleted ? 'cut-outline' : 'pause'}
        text={duration}
        label={`Pause of ${duration}, ${pause.isDeleted ? 'cut' : 'kept'}`}
        isAccented={!pause.isDeleted}
        onPress={() =>
          applyCut(({edit}) => setPauseDeleted(edit, id, !pause.isDeleted))
        }
      />
    );
  };

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {sentence.isDeleted && sentence.cutReason && (
          <InlineChip
            icon="repeat"
            text={CUT_REASON_TITLES[sentence.cutReason]}
            onPress={openMenu}
          />
        )}
        {/* Index keys let the list recycle a row's views for another sentence. */}
        {sentence.words.map((word, index) => (
          <Fragment key={index}>
            <Word
              word={word}
              isHighlighted={word.id === spokenWordId}
              onPress={() =>
                applyCut(composition =>
                  setWordsDeleted(composition, [word.id], !word.isDeleted),
                )
              }
              onLongPress={() => onCorrectWord(word.id)}
            />
            {word.pause && renderPause(word)}
          </Fragment>
        ))}
      </View>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for “${getSentenceText(sentence)}”`}
        size={16}
        color="textMuted"
        onPress={openMenu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

export default memo(SentenceRow);
