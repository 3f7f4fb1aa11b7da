import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {colors, sizes} from '../../../constants/theme';
import {trackStyles, TRACK_RADIUS} from './trackStyles';
import {useRangeDrag} from './useRangeDrag';

const HANDLE_WIDTH = 14;
// Most of a handle's touch target lies outside the range, so a short range can still be moved.
const HANDLE_OVERLAP = 4;

/** A range that can be moved by its body and trimmed by its two handles. */
const SelectedRange = ({range, label, scrubGesture, onDrop, children}) => {
  const {rangeStyle, createDragGesture} = useRangeDrag({
    startFrame: range.startFrame,
    frameCount: range.frameCount,
    scrubGesture,
    onDrop,
  });
  const renderHandle = (part, targetStyle, handleStyle) => (
    <GestureDetector gesture={createDragGesture(part)}>
      <View style={[styles.target, targetStyle]}>
        <View style={[styles.handle, handleStyle]}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={[trackStyles.range, rangeStyle]}>
      <GestureDetector gesture={createDragGesture('body')}>
        <View
          accessible
          role="img"
          aria-label={`${label}, selected`}
          style={trackStyles.content}>
          {children}
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </View>
      </GestureDetector>
      {renderHandle('start', styles.startTarget, styles.startHandle)}
      {renderHandle('end', styles.endTarget, styles.endHandle)}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  outline: {borderWidth: 2, borderColor: colors.text},
  target: {position: 'absolute', top: 0, bottom: 0, width: sizes.touchTarget},
  startTarget: {
    left: HANDLE_OVERLAP - sizes.touchTarget,
    alignItems: 'flex-end',
  },
  endTarget: {right: HANDLE_OVERLAP - sizes.touchTarget},
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  startHandle: {
    borderTopLeftRadius: TRACK_RADIUS,
    borderBottomLeftRadius: TRACK_RADIUS,
  },
  endHandle: {
    borderTopRightRadius: TRACK_RADIUS,
    borderBottomRightRadius: TRACK_RADIUS,
  },
  grip: {width: 2, height: 14, borderRadius: 1, backgroundColor: colors.border},
});

export default SelectedRange;
