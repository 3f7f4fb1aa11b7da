import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {POINTS_PER_FRAME} from './geometry';

/**
 * Drags the filmstrip under a fixed playhead. During a drag and its momentum,
 * `playheadFrame` runs on the UI thread and the preview follows it.
 */
export const useScrubGesture = ({playback, frameCount, onScrubStart}) => {
  const {frameValue, pause, seek, setScrubbing} = playback;
  const isScrubbing = useSharedValue(false);
  const scrubFrame = useSharedValue(0);
  const playheadFrame = useDerivedValue(() =>
    isScrubbing.get() ? scrubFrame.get() : frameValue.get(),
  );

  useAnimatedReaction(
    () => Math.round(scrubFrame.get()),
    (frame, previousFrame) => {
      if (isScrubbing.get() && frame !== previousFrame) {
        scheduleOnRN(seek, frame);
      }
    },
  );

  // A tab change during the momentum unmounts the filmstrip.
  useEffect(() => () => setScrubbing(false), [setScrubbing]);

  const scrubGesture = useMemo(() => {
    const startScrubbing = () => {
      pause();
      setScrubbing(true);
      onScrubStart?.();
    };
    const finishScrubbing = frame => {
      setScrubbing(false);
      seek(frame);
      isScrubbing.set(false);
    };
    return Gesture.Pan()
      .activeOffsetX([-6, 6])
      .onBegin(() => {
        cancelAnimation(scrubFrame);
      })
      .onStart(() => {
        scrubFrame.set(playheadFrame.get());
        isScrubbing.set(true);
        scheduleOnRN(startScrubbing);
      })
      .onChange(({changeX}) => {
        // A busy JS thread can finish the previous drag after this one has started.
        isScrubbing.set(true);
        scrubFrame.set(
          clamp(scrubFrame.get() - changeX / POINTS_PER_FRAME, 0, frameCount),
        );
      })
      .onEnd(({velocityX}) => {
        const decay = {
          velocity: -velocityX / POINTS_PER_FRAME,
          deceleration: 0.994,
          clamp: [0, frameCount],
        };
        scrubFrame.set(
          withDecay(decay, isFinished => {
            if (isFinished) {
              scheduleOnRN(finishScrubbing, Math.round(scrubFrame.get()));
            }
          }),
        );
      })
      .onFinalize((_event, hasDragged) => {
        // A touch without a drag only stops the momentum.
        if (!hasDragged && isScrubbing.get()) {
          scheduleOnRN(finishScrubbing, Math.round(scrubFrame.get()));
        }
      });
  }, [
    frameCount,
    isScrubbing,
    onScrubStart,
    pause,
    playheadFrame,
    scrubFrame,
    seek,
    setScrubbing,
  ]);

  return {scrubGesture, playheadFrame};
};
