import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Whether the tool panel lacks the height for its optional rows. */
export const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
};
