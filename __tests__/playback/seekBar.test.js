import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';

import SeekBar from '../../components/Preview/SeekBar';
import {usePreviewPlayback} from '../../components/Preview/usePreviewPlayback';
import {buildTimeline} from '../../tools/timeline/composition';
import {createInputs} from '../support/timelineFixtures';

const TIMELINE = buildTimeline(createInputs());

const TestSeekBar = () => (
  <SeekBar
    playback={usePreviewPlayback(TIMELINE)}
    frameCount={TIMELINE.frameCount}
  />
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a screen reader's swipe seeks by one second", () => {
  render(<TestSeekBar />, {wrapper: NavigationContainer});

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:01',
  });
});
