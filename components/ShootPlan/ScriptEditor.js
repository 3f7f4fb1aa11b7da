import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {colors, spacing, typography} from '../../constants/theme';
import {formatCount, formatDuration} from '../../tools/format';
import {SHOOT_LIMITS} from '../../tools/shoots/limits';
import {
  countWords,
  getScriptLines,
  getSpokenDurationMs,
} from '../../tools/shoots/script';
import {applyScriptEdit} from '../../tools/shoots/scriptEdit';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import AppText, {MAX_FONT_SCALE} from '../common/AppText';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import TopBar from '../common/TopBar';

const getLineEnd = (script, lineIndex) => {
  const offset = getScriptLines(script)
    .slice(0, lineIndex + 1)
    .join('\n').length;
  return {start: offset, end: offset};
};

/** Edits the whole script as text, and saves it as lines on every change. */
const ScriptEditor = ({shoot, lineIndex, onClose}) => {
  const {updateShoot} = useShootChanges();
  const [originalShoot] = useState(shoot);
  // Set only until the first focus, after which the input owns its cursor.
  const [selection, setSelection] = useState(() =>
    getLineEnd(shoot.script, lineIndex),
  );
  const [excessLength, setExcessLength] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const isTooLong = excessLength > 0;
  const wordCount = countWords(shoot.script);

  const requestClose = () => (isTooLong ? setIsConfirming(true) : onClose());
  usePreventRemove(true, requestClose);

  const changeText = text => {
    const changes = applyScriptEdit(originalShoot, text);
    const newExcessLength =
      changes.script.length - SHOOT_LIMITS.script.maxLength;
    setExcessLength(newExcessLength);
    if (newExcessLength <= 0) {
      updateShoot(shoot.id, changes);
    }
  };

  return (
    <>
      <TopBar title="Script" onBack={requestClose}>
        <AppText variant="detail" color="textMuted" isTabular>
          {formatCount(wordCount, 'word')} ·{' '}
          {formatDuration(getSpokenDurationMs(wordCount, shoot.paceWpm))}
        </AppText>
        <Button
          title="Done"
          isCompact
          onPress={requestClose}
          style={styles.doneButton}
        />
      </TopBar>
      {isTooLong && (
        <Notice
          title="Too long to save"
          message={`Shorten the script by ${formatCount(excessLength, 'character')}.`}
          style={styles.notice}
        />
      )}
      <TextInput
        aria-label="Script"
        defaultValue={originalShoot.script}
        placeholder="Type or paste what you will say, one sentence to a line."
        multiline
        autoFocus
        selection={selection}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={() => setSelection(undefined)}
        onChangeText={changeText}
        style={styles.input}
      />
      {isConfirming && (
        <ConfirmSheet
          title="This script is too long"
          message="If you leave now, it goes back to the last version that fitted."
          confirmTitle="Discard changes"
          cancelTitle="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  doneButton: {minWidth: 72},
  notice: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  input: {
    ...typography.reading,
    lineHeight: typography.reading.lineHeight + spacing.xs,
    flex: 1,
    padding: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    color: colors.text,
    textAlignVertical: 'top',
  },
});

export default ScriptEditor;
