import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {useEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useEditor} from '../EditorContext';
import {
  convertPointsToFrames,
  getDraggedRange,
  getRangeStyle,
} from './geometry';

/** Moves or trims a range on the UI thread, and calls `onDrop(part, range)` on release. */
export const useRangeDrag = ({
  startFrame,
  frameCount,
  scrubGesture,
  onDrop,
}) => {
  const {frameValue, pause} = useEditor().playback;
  const draggedRange = useSharedValue({startFrame, frameCount});
  const [dropCount, setDropCount] = useState(0);
  const rangeStyle = useAnimatedStyle(() => getRangeStyle(draggedRange.get()));

  // `dropCount` restores the position when the Edit clamps a drop to its old range.
  useEffect(() => {
    draggedRange.set({startFrame, frameCount});
  }, [draggedRange, startFrame, frameCount, dropCount]);

  const handleDrop = (part, range) => {
    impactAsync(ImpactFeedbackStyle.Light);
    onDrop(part, range);
    setDropCount(count => count + 1);
  };

  const createDragGesture = part =>
    Gesture.Pan()
      .minDistance(1)
      .blocksExternalGesture(scrubGesture)
      .onStart(() => {
        // Playing would scroll the range from under the finger, and could deselect it.
        scheduleOnRN(pause);
      })
      .onUpdate(({translationX}) => {
        draggedRange.set(
          getDraggedRange({
            range: {startFrame, frameCount},
            part,
            offsetFrames: convertPointsToFrames(translationX),
            playheadFrame: frameValue.get(),
          }),
        );
      })
      .onEnd(() => {
        scheduleOnRN(handleDrop, part, draggedRange.get());
      });

  return {rangeStyle, createDragGesture};
};
