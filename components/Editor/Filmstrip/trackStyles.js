import {StyleSheet} from 'react-native';

import {colors} from '../../../constants/theme';
import {TRACK_HEIGHT} from './geometry';

export const TRACK_RADIUS = 6;

export const trackStyles = StyleSheet.create({
  track: {height: TRACK_HEIGHT},
  range: {position: 'absolute', height: TRACK_HEIGHT},
  content: {
    flex: 1,
    borderRadius: TRACK_RADIUS,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});
