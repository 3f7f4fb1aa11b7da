import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {colors, radii} from '../../constants/theme';

/** Makes its parent take drops for `day`, and highlights it under the finger. */
const DropTarget = ({day, dayByView, hoveredDay}) => {
  const viewRef = useRef(null);
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: hoveredDay.get() === day ? 1 : 0,
  }));

  useEffect(() => {
    const view = viewRef.current;
    dayByView.set(view, day);
    return () => {
      dayByView.delete(view);
    };
  }, [day, dayByView]);

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.highlight, hoverStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  highlight: {
    flex: 1,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
});

export default DropTarget;
