import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {colors} from '../../constants/theme';
import {formatPercent} from '../../tools/editing/labels';
import AppText from '../common/AppText';

const SIZE = 124;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 58,
  strokeWidth: 6,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `progress` runs from 0 to 1. */
const ProgressRing = ({label, progress}) => {
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress)),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.text} strokeOpacity={0.2} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.text}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="display" allowFontScaling={false} isTabular>
        {formatPercent(progress)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default ProgressRing;
