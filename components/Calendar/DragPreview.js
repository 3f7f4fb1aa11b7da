import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const PREVIEW_WIDTH = 200;
// Keeps the preview clear of the finger and of the day under it.
const POINTER_OFFSET_Y = 76;

/** Follows the finger during a drag. Its parent's origin must be the window's. */
const DragPreview = ({entry, pointer}) => {
  const maxLeft = useWindowDimensions().width - PREVIEW_WIDTH;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clamp(pointer.get().x - PREVIEW_WIDTH / 2, 0, maxLeft)},
      {translateY: pointer.get().y - POINTER_OFFSET_Y},
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
      <Icon
        name={entry.post ? 'videocam' : 'bulb'}
        size={16}
        color={entry.color}
      />
      <AppText variant="detailStrong" numberOfLines={1} style={styles.title}>
        {entry.title}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: PREVIEW_WIDTH,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  title: {flex: 1},
});

export default DragPreview;
