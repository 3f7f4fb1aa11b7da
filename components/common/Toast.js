import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useCurrentToast, useToast} from '../../tools/ToastContext';
import AppText from './AppText';
import Button from './Button';

// Keeps the toast under the top bar, whose buttons stay reachable.
const TOP_OFFSET = 60;

const Toast = () => {
  const toast = useCurrentToast();
  const {hideToast} = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  const runAction = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.container, {top: insets.top + TOP_OFFSET}]}>
      <View role="status" style={styles.toast}>
        <AppText style={styles.message}>{toast.message}</AppText>
        {toast.action && (
          <Button
            title={toast.action.title}
            variant="plain"
            isCompact
            onPress={runAction}
          />
        )}
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {position: 'absolute', left: spacing.lg, right: spacing.lg},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default Toast;
