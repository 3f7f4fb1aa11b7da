import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {colors, radii, sizes, spacing, typography} from '../../constants/theme';
import AppText, {MAX_FONT_SCALE} from './AppText';

/** `hint` sits opposite the label, for a counter or "Optional". */
const TextField = ({
  label,
  hint,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="detailStrong" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="detail" color="textMuted" isTabular>
          {hint}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', justifyContent: 'space-between'},
  input: {
    minHeight: sizes.control,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.reading.fontFamily,
    fontSize: typography.reading.fontSize,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
});

export default TextField;
