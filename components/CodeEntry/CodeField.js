import {StyleSheet, TextInput, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';

export const CODE_LENGTH = 6;

/** One input lies invisibly over the digit boxes, so that paste and autofill work. */
const CodeField = ({value, isInvalid, onChange}) => (
  <View>
    <View aria-hidden style={styles.boxes}>
      {Array.from({length: CODE_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            isInvalid && styles.invalid,
            index === value.length && styles.current,
          ]}>
          <AppText variant="title" isTabular>
            {value[index]}
          </AppText>
        </View>
      ))}
    </View>
    <TextInput
      aria-label="Code"
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
      }
      autoFocus
      caretHidden
      autoComplete="one-time-code"
      inputMode="numeric"
      keyboardAppearance="dark"
      style={[StyleSheet.absoluteFill, styles.input]}
    />
  </View>
);

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: colors.transparent},
});

export default CodeField;
