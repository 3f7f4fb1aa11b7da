import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';

const Card = ({hasGradient, style, ...viewProps}) =>
  hasGradient ? (
    <LinearGradient
      colors={colors.cardGradient}
      style={[styles.card, style]}
      {...viewProps}
    />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default Card;
