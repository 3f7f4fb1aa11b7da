import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {applyOpacity, colors, radii} from '../../constants/theme';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({progress, label, style}) => {
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.text, 0.18),
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});

export default ProgressBar;
