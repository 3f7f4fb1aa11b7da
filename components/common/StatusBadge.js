import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from './AppText';

const StatusBadge = ({text, color = 'accentText', style}) => (
  <View style={[styles.badge, style]}>
    <View style={[styles.dot, {backgroundColor: colors[color]}]} />
    <AppText
      variant="caption"
      color={color}
      isTabular
      numberOfLines={1}
      style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  dot: {width: 6, height: 6, borderRadius: radii.full},
  text: {flexShrink: 1},
});

export default StatusBadge;
