import {useCallback, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {advanceProgress} from '../../../tools/recording/teleprompter';

/**
 * Scrolls on the UI thread. `position` is the fractional index of the line at the marker, and
 * `lineIndex` its whole part. Changing `linesPerSecond` never moves the text.
 */
export const useTeleprompterScroll = ({
  lineCount,
  lineHeight,
  linesPerSecond,
}) => {
  // A fraction of the script, so that a new text size keeps the same words at the marker.
  const progress = useSharedValue(0);
  const position = useDerivedValue(() => progress.get() * lineCount);
  const isDragging = useSharedValue(false);
  // Reanimated's own frame interval restarts whenever a render replaces the callback.
  const previousTimestamp = useSharedValue(null);
  const [lineIndex, setLineIndex] = useState(0);

  const scrollByLines = useCallback(
    lineDelta => {
      'worklet';
      progress.set(advanceProgress(progress.get(), lineDelta, lineCount));
    },
    [progress, lineCount],
  );

  useFrameCallback(({timestamp}) => {
    const elapsedSeconds =
      (timestamp - (previousTimestamp.get() ?? timestamp)) / 1000;
    previousTimestamp.set(timestamp);
    if (!isDragging.get()) {
      scrollByLines(linesPerSecond * elapsedSeconds);
    }
  });

  useAnimatedReaction(
    () => Math.floor(position.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setLineIndex, index);
      }
    },
  );

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .onBegin(() => isDragging.set(true))
        .onChange(({changeY}) => scrollByLines(-changeY / lineHeight))
        .onFinalize(() => isDragging.set(false)),
    [isDragging, lineHeight, scrollByLines],
  );

  return {position, lineIndex, dragGesture, scrollByLines};
};
