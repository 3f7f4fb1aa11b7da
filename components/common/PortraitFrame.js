import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';

const ASPECT_RATIO = 9 / 16;

/** The largest rounded 9:16 frame that fits the free space. */
const PortraitFrame = ({style, children}) => {
  const [width, setWidth] = useState(0);
  const measureSpace = ({nativeEvent: {layout}}) =>
    setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  return (
    <View onLayout={measureSpace} style={[styles.space, style]}>
      <View style={[styles.frame, {width}]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  space: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});

export default PortraitFrame;
