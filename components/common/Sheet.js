import {useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const FADE_DURATION_MS = 180;

// Inside a Modal, an `entering` animation has been reported to crash Android.
const useFadeInStyle = () => {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, {duration: FADE_DURATION_MS}));
  }, [opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
};

/**
 * A bottom sheet, open while it is mounted. iOS presents one Modal at a time
 * from a screen, so unmount one sheet when another opens.
 */
const Sheet = ({title, onClose, children}) => {
  const insets = useSafeAreaInsets();
  const fadeInStyle = useFadeInStyle();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, {paddingTop: insets.top + spacing.xl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[styles.sheet, {paddingBottom: insets.bottom}, fadeInStyle]}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              color="textMuted"
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
});

export default Sheet;
