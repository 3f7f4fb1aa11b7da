import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Whether the window lacks the height for optional rows, at the system's text size. */
export const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
};
