import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';

const ASPECT_RATIO = FRAME_WIDTH / FRAME_HEIGHT;

/** The largest rounded 9:16 frame that fits the free space. */
const PortraitFrame = ({style, children}) => {
  const [width, setWidth] = useState(0);
  const measureContainer = ({nativeEvent: {layout}}) =>
    setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  return (
    <View onLayout={measureContainer} style={[styles.container, style]}>
      <View style={[styles.frame, {width}]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});

export default PortraitFrame;
