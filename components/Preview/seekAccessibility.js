import {FRAME_RATE} from '../../constants/video';
import {formatFrames} from '../../tools/editing/labels';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that make a view a screen reader's slider, which seeks in whole seconds. */
export const getSeekAccessibilityProps = ({frame, frameCount, onSeek}) => ({
  accessible: true,
  // On iOS, `role="slider"` does not make a view adjustable.
  accessibilityRole: 'adjustable',
  'aria-valuemin': 0,
  'aria-valuemax': Math.round(frameCount / FRAME_RATE),
  'aria-valuenow': Math.round(frame / FRAME_RATE),
  'aria-valuetext': formatFrames(frame),
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({nativeEvent: {actionName}}) =>
    onSeek(frame + (actionName === 'increment' ? FRAME_RATE : -FRAME_RATE)),
});
