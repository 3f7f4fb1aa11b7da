import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {FRAME_RATE} from '../../constants/video';
import {getSeekAccessibilityProps} from './seekAccessibility';
import {usePlaybackState} from './usePreviewPlayback';

const THUMB_SIZE = 14;

const SeekBar = ({playback, frameCount}) => {
  const [width, setWidth] = useState(0);
  // Whole seconds, so that playback renders the bar once a second.
  const announcedFrame = usePlaybackState(
    playback,
    ({frame}) => Math.round(frame / FRAME_RATE) * FRAME_RATE,
  );
  const {frameValue} = playback;
  const lastFrame = Math.max(1, frameCount - 1);

  const gesture = useMemo(() => {
    const seekToTouch = ({x}) => playback.seek((x / width) * lastFrame);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(event => {
        playback.setScrubbing(true);
        seekToTouch(event);
      })
      .onUpdate(event => seekToTouch(event))
      .onFinalize(() => playback.setScrubbing(false));
  }, [playback, width, lastFrame]);

  const progressStyle = useAnimatedStyle(() => ({
    width: (frameValue.get() / lastFrame) * width,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label="Position in the video"
        {...getSeekAccessibilityProps({
          frame: announcedFrame,
          frameCount,
          onSeek: playback.seek,
        })}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.container}>
        <View style={styles.track}>
          <Animated.View style={[styles.progress, progressStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  container: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.xl,
    // The touch target is much taller than the track, so it overlaps its neighbours.
    marginVertical: -spacing.sm,
  },
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  progress: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});

export default SeekBar;
