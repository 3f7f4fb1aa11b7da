import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {colors, spacing} from '../../constants/theme';
import {FRAME_RATE} from '../../constants/video';
import {useIsShortWindow} from '../common/useIsShortWindow';
import {usePlaybackState} from '../Preview/usePreviewPlayback';
import {useEditor} from './EditorContext';
import {convertPointsToFrames, POINTS_PER_FRAME} from './Filmstrip/geometry';
import MainTrack from './Filmstrip/MainTrack';
import RangeTrack from './Filmstrip/RangeTrack';
import Ruler from './Filmstrip/Ruler';
import SentenceTrack from './Filmstrip/SentenceTrack';
import {useScrubGesture} from './Filmstrip/useScrubGesture';

/**
 * The timeline, as wide as the window, moving under a playhead at its centre.
 * `rangeTrack` holds the props of an optional RangeTrack.
 */
const Filmstrip = ({composition, rangeTrack}) => {
  const {playback} = useEditor();
  const {width} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const {frameCount, spans} = composition;
  const clearSelection = rangeTrack?.selection.clearSelection;
  const {scrubGesture, playheadFrame} = useScrubGesture({
    playback,
    frameCount,
    onScrubStart: clearSelection,
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: width / 2 - playheadFrame.get() * POINTS_PER_FRAME},
    ],
  }));

  // Whole seconds, so that playback renders the tracks once a second.
  const currentFrame = usePlaybackState(
    playback,
    ({frame}) => Math.floor(frame / FRAME_RATE) * FRAME_RATE,
  );
  const windowFrameCount = convertPointsToFrames(width);
  const visibleRange = {
    startFrame: currentFrame - windowFrameCount,
    frameCount: 2 * windowFrameCount,
  };

  const seekToFrame = frame => {
    clearSelection?.();
    playback.seek(frame);
  };

  return (
    <GestureDetector gesture={scrubGesture}>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.tracks,
            {width: frameCount * POINTS_PER_FRAME},
            scrollStyle,
          ]}>
          <Ruler frameCount={frameCount} visibleRange={visibleRange} />
          {rangeTrack && (
            <RangeTrack
              {...rangeTrack}
              visibleRange={visibleRange}
              scrubGesture={scrubGesture}
            />
          )}
          <MainTrack
            composition={composition}
            currentFrame={currentFrame}
            visibleRange={visibleRange}
            onSeek={seekToFrame}
          />
          {!isShortWindow && (
            <SentenceTrack spans={spans} visibleRange={visibleRange} />
          )}
        </Animated.View>
        <View style={styles.playhead} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: {paddingTop: 6, paddingBottom: 2, overflow: 'hidden'},
  tracks: {gap: spacing.xs},
  playhead: {
    position: 'absolute',
    top: 22,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});

export default Filmstrip;
