import {useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, sizes, spacing, typography} from '../../constants/theme';
import {getShootTitle} from '../../tools/shoots/labels';
import {SHOOT_LIMITS} from '../../tools/shoots/limits';
import {normalizeLine} from '../../tools/shoots/script';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import AppText, {MAX_FONT_SCALE} from '../common/AppText';
import IconButton from '../common/IconButton';

/** The shoot's title, edited in place and saved on every change. */
const TitleField = ({shoot, style}) => {
  const {updateShoot} = useShootChanges();
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(null);
  const isEditing = draft !== null;
  const text = draft ?? shoot.title;
  const placeholder = getShootTitle({isRecap: shoot.isRecap});

  const changeTitle = newText => {
    setDraft(newText);
    updateShoot(shoot.id, {title: normalizeLine(newText)});
  };

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.field, isEditing && styles.editingField]}>
        {/* Gives the input the size of its text, so that the pencil follows the last word. */}
        <AppText aria-hidden variant="title" style={styles.sizer}>
          {text || placeholder}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label="Title"
          value={text}
          placeholder={placeholder}
          maxLength={SHOOT_LIMITS.title.maxLength}
          multiline
          blurOnSubmit
          scrollEnabled={false}
          enterKeyHint="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => setDraft(shoot.title)}
          onBlur={() => setDraft(null)}
          onChangeText={changeTitle}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!isEditing && (
        <IconButton
          icon="pencil-outline"
          label="Rename"
          size={20}
          color="textMuted"
          onPress={() => inputRef.current.focus()}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  field: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
  },
  editingField: {flexGrow: 1, borderBottomColor: colors.accent},
  sizer: {paddingVertical: spacing.sm, paddingRight: spacing.xs, opacity: 0},
  input: {
    ...typography.title,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
});

export default TitleField;
