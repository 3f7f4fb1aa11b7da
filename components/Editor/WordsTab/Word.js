import {StyleSheet, View} from 'react-native';

import {colors, scaleFontSize, sizes, spacing} from '../../../constants/theme';
import {getWordText} from '../../../tools/editing/labels';
import AppText from '../../common/AppText';
import Touchable from '../../common/Touchable';

// A word is as wide as its text, so that sentences stay readable. This is WCAG's minimum.
const MIN_TARGET_WIDTH = 24;

const getLabel = word =>
  [
    word.text || 'Unrecognised speech',
    word.isDeleted && 'cut',
    !word.isDeleted && word.isUncertain && 'may be misheard',
  ]
    .filter(Boolean)
    .join(', ');

const Word = ({word, isHighlighted, ...touchableProps}) => {
  const isMuted = word.isDeleted || word.isFiller || word.text === '';
  return (
    <Touchable label={getLabel(word)} style={styles.target} {...touchableProps}>
      <View style={[styles.word, isHighlighted && styles.highlighted]}>
        <AppText
          variant="reading"
          color={isMuted && !isHighlighted ? 'textMuted' : 'text'}
          style={[
            styles.text,
            word.isUncertain && styles.uncertain,
            word.isDeleted && styles.deleted,
          ]}>
          {getWordText(word)}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    minWidth: MIN_TARGET_WIDTH,
    maxWidth: '100%',
  },
  word: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: 6,
  },
  highlighted: {backgroundColor: colors.primaryButton},
  text: {fontSize: scaleFontSize(17)},
  uncertain: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  },
  deleted: {
    textDecorationLine: 'line-through',
    textDecorationColor: colors.danger,
  },
});

export default Word;
