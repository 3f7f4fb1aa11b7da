import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {FRAME_RATE} from '../../../constants/video';
import {formatFrames} from '../../../tools/editing/labels';
import {hasOverlap} from '../../../tools/timeline/frames';
import {convertPointsToFrames, getRangeStyle} from './geometry';
import Thumbnails from './Thumbnails';
import {trackStyles} from './trackStyles';

const SEEK_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The main footage, with a gap at each cut. A tap moves the playhead. */
const MainTrack = ({composition, currentFrame, visibleRange, onSeek}) => {
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({x}) => onSeek(convertPointsToFrames(x)));
  const seekBySecond = ({nativeEvent: {actionName}}) =>
    onSeek(
      currentFrame + (actionName === 'increment' ? FRAME_RATE : -FRAME_RATE),
    );

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="slider"
        aria-label="Timeline"
        aria-valuemin={0}
        aria-valuemax={composition.frameCount}
        aria-valuenow={currentFrame}
        aria-valuetext={formatFrames(currentFrame)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={seekBySecond}
        style={trackStyles.track}>
        {composition.clips
          .filter(clip => hasOverlap(clip, visibleRange))
          .map(clip => (
            <View
              key={clip.startFrame}
              style={[trackStyles.range, styles.clip, getRangeStyle(clip)]}>
              <View style={trackStyles.content}>
                <Thumbnails footage={clip} visibleRange={visibleRange} />
              </View>
            </View>
          ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  clip: {paddingRight: 2},
});

export default MainTrack;
