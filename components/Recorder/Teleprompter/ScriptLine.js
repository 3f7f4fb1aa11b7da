import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {colors} from '../../../constants/theme';

export const ROW_COUNT = 5;
export const MARKER_ROW = 1;

// A line fades in below the last row, is brightest from the marker down, and fades out above it.
const FADE_ROWS = [-0.5, 0, MARKER_ROW - 0.4, 2.5, 4, ROW_COUNT - 0.5];
const FADE_OPACITIES = [0, 0.45, 1, 1, 0.5, 0];

const ScriptLine = ({text, index, position, textStyle}) => {
  const {lineHeight} = textStyle;
  const scrollStyle = useAnimatedStyle(() => {
    const row = MARKER_ROW + index - position.get();
    return {
      opacity: interpolate(row, FADE_ROWS, FADE_OPACITIES, Extrapolation.CLAMP),
      transform: [{translateY: row * lineHeight}],
    };
  });
  return (
    <Animated.Text
      testID={`script-line-${index}`}
      allowFontScaling={false}
      adjustsFontSizeToFit
      numberOfLines={1}
      style={[styles.line, textStyle, scrollStyle]}>
      {text}
    </Animated.Text>
  );
};

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    color: colors.text,
    textAlign: 'center',
  },
});

export default memo(ScriptLine);
