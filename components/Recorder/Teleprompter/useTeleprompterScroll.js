import {useEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import {
  getScrollRate,
  moveScrollOffset,
} from '../../../tools/recording/teleprompter';

/** Scrolls on the UI thread. The pace sets only the rate, so changing it never moves the text. */
export const useTeleprompterScroll = ({
  paceWpm,
  wordCount,
  lineHeight,
  isScrolling,
}) => {
  const [textHeight, setTextHeight] = useState(0);
  const offset = useSharedValue(0);
  const rate = useSharedValue(0);
  const isDragging = useSharedValue(false);
  // Reanimated's own frame interval restarts whenever a render replaces the callback.
  const previousTimestamp = useSharedValue(null);

  useEffect(() => {
    rate.set(
      isScrolling
        ? getScrollRate({paceWpm, wordCount, textHeight, lineHeight})
        : 0,
    );
  }, [rate, isScrolling, paceWpm, wordCount, textHeight, lineHeight]);

  useFrameCallback(({timestamp}) => {
    const elapsedSeconds =
      (timestamp - (previousTimestamp.get() ?? timestamp)) / 1000;
    previousTimestamp.set(timestamp);
    if (rate.get() > 0 && !isDragging.get()) {
      offset.set(
        moveScrollOffset(offset.get(), rate.get() * elapsedSeconds, textHeight),
      );
    }
  });

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .onBegin(() => isDragging.set(true))
        .onChange(({changeY}) =>
          offset.set(moveScrollOffset(offset.get(), -changeY, textHeight)),
        )
        .onFinalize(() => isDragging.set(false)),
    [isDragging, offset, textHeight],
  );

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.get()}],
  }));

  // A new text size keeps the same words at the marker.
  const measureText = ({nativeEvent: {layout}}) => {
    offset.set(
      textHeight > 0 ? (offset.get() * layout.height) / textHeight : 0,
    );
    setTextHeight(layout.height);
  };

  const scrollByLines = lineCount =>
    offset.set(
      moveScrollOffset(offset.get(), lineCount * lineHeight, textHeight),
    );

  return {dragGesture, scrollStyle, measureText, scrollByLines};
};
