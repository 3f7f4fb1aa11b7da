import {ActivityIndicator, StyleSheet} from 'react-native';

import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'text',
  secondary: 'text',
  tonal: 'accentText',
  plain: 'accentText',
  danger: 'danger',
};

const Button = ({
  title,
  icon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  isDisabled,
  style,
  ...touchableProps
}) => {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}>
      {isLoading && (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 16 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  loading: {opacity: 0.85},
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.primaryButton},
  secondary: {backgroundColor: colors.surface, borderColor: colors.border},
  tonal: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accentBorder,
  },
  danger: {
    backgroundColor: applyOpacity(colors.danger, 0.1),
    borderColor: applyOpacity(colors.danger, 0.45),
  },
});

export default Button;
