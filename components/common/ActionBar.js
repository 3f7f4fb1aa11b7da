import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';

/** Holds a screen's main actions under its scrolling content. */
const ActionBar = ({style, children}) => (
  <View style={[styles.bar, style]}>{children}</View>
);

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default ActionBar;
