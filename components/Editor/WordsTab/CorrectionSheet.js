import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../../../constants/theme';
import {
  correctWord,
  MAX_CORRECTION_LENGTH,
  shouldCheckWord,
} from '../../../tools/timeline/wordOperations';
import Button from '../../common/Button';
import Sheet from '../../common/Sheet';
import TextField from '../../common/TextField';
import {useSheetAutoFocus} from '../../common/useSheetAutoFocus';
import {useEditor} from '../EditorContext';
import Word from './Word';

// How much of the sentence stays in view before the selected word.
const LEADING_CONTEXT_WIDTH = 110;

/** Changes a word's caption text. The typed text is applied on leaving the word, in any way. */
const CorrectionSheet = ({composition, wordId, onSelectWord}) => {
  const {applyChange} = useEditor();
  const inputRef = useSheetAutoFocus();
  const scrollRef = useRef(null);
  const [typedText, setTypedText] = useState(null);
  const wordIndex = composition.words.findIndex(({id}) => id === wordId);
  const word = composition.words[wordIndex];
  if (!word) {
    // Its take was removed on another phone.
    return null;
  }
  const sentence = composition.sentences.find(({words}) =>
    words.some(({id}) => id === wordId),
  );
  const nextWord = composition.words.slice(wordIndex + 1).find(shouldCheckWord);
  const text = typedText ?? word.text;

  const selectWord = (nextWordId, shouldApply = typedText !== null) => {
    if (shouldApply) {
      applyChange(({edit}) => correctWord(edit, wordId, text));
    }
    setTypedText(null);
    onSelectWord(nextWordId);
  };
  // Confirming an unchanged word removes its underline.
  const confirmWord = nextWordId =>
    selectWord(nextWordId, typedText !== null || word.isUncertain);
  const scrollToWord = ({nativeEvent: {layout}}) =>
    scrollRef.current?.scrollTo({
      x: layout.x - LEADING_CONTEXT_WIDTH,
      animated: false,
    });

  return (
    <Sheet title="Correct a word" onClose={() => selectWord(null)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always">
        {sentence.words.map(sentenceWord =>
          sentenceWord.id === wordId ? (
            <Word
              key={`selected ${wordId}`}
              word={word}
              isHighlighted
              onLayout={scrollToWord}
            />
          ) : (
            <Word
              key={sentenceWord.id}
              word={sentenceWord}
              onPress={() => selectWord(sentenceWord.id)}
            />
          ),
        )}
      </ScrollView>
      <TextField
        ref={inputRef}
        label="Caption text"
        hint="The audio stays the same"
        value={text}
        placeholder={word.originalText}
        maxLength={MAX_CORRECTION_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTypedText}
        onSubmitEditing={() => confirmWord(null)}
      />
      <View style={styles.actions}>
        {nextWord && (
          <Button
            title="Check next"
            variant="secondary"
            onPress={() => confirmWord(nextWord.id)}
            style={styles.action}
          />
        )}
        <Button
          title="Done"
          onPress={() => confirmWord(null)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});

export default CorrectionSheet;
