import {StyleSheet, Text} from 'react-native';

import {colors, typography} from '../../constants/theme';

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      {color: colors[color]},
      isCentered && styles.centered,
      isTabular && styles.tabular,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default AppText;
