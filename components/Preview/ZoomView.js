import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {getZoomTransform} from '../../tools/playback/zoomTransform';

/** Applies the Timeline's `zooms` to its children, without rendering them again. */
const ZoomView = ({playback, zooms, scale, children}) => {
  const zoomValue = useSharedValue(
    getZoomTransform(zooms, playback.getState().frame),
  );

  useLayoutEffect(() => {
    const updateZoom = ({frame}) =>
      zoomValue.set(getZoomTransform(zooms, frame));
    updateZoom(playback.getState());
    return playback.subscribe(updateZoom);
  }, [playback, zooms, zoomValue]);

  const zoomStyle = useAnimatedStyle(() => {
    const zoom = zoomValue.get();
    return {
      transform: [
        {translateX: zoom.x * scale},
        {translateY: zoom.y * scale},
        {scale: zoom.scale},
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      {children}
    </Animated.View>
  );
};

export default ZoomView;
