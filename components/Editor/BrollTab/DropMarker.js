import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {applyOpacity, colors} from '../../../constants/theme';
import {PHOTO_FRAME_COUNT} from '../../../constants/video';
import {getRangeStyle} from '../Filmstrip/geometry';
import {TRACK_RADIUS, trackStyles} from '../Filmstrip/trackStyles';

/** Marks on the b-roll track where a dragged clip would start. */
const DropMarker = ({dropFrame}) => {
  const markerStyle = useAnimatedStyle(() => ({
    opacity: dropFrame.get() === null ? 0 : 1,
    ...getRangeStyle({
      startFrame: dropFrame.get() ?? 0,
      frameCount: PHOTO_FRAME_COUNT,
    }),
  }));
  return (
    <Animated.View style={[trackStyles.range, styles.marker, markerStyle]} />
  );
};

const styles = StyleSheet.create({
  marker: {
    borderRadius: TRACK_RADIUS,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accent, 0.3),
    pointerEvents: 'none',
  },
});

export default DropMarker;
