import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {hasOverlap} from '../../../tools/timeline/frames';
import {getSeekAccessibilityProps} from '../../Preview/seekAccessibility';
import {convertPointsToFrames, getRangeStyle} from './geometry';
import Thumbnails from './Thumbnails';
import {trackStyles} from './trackStyles';

/** The main footage, with a gap at each cut. A tap moves the playhead. */
const MainTrack = ({composition, currentFrame, visibleRange, onSeek}) => {
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({x}) => onSeek(convertPointsToFrames(x)));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        aria-label="Timeline"
        {...getSeekAccessibilityProps({
          frame: currentFrame,
          frameCount: composition.frameCount,
          onSeek,
        })}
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
