import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {colors, radii} from '../../constants/theme';

/** A pulsing block that `style` gives the shape of the loading content. */
const Skeleton = ({style}) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />
  );
};

const styles = StyleSheet.create({
  block: {borderRadius: radii.thumbnail, backgroundColor: colors.surfaceRaised},
});

export default Skeleton;
