import Slider from '@react-native-community/slider';
import {StyleSheet} from 'react-native';

import {colors, sizes} from '../../constants/theme';

const ValueSlider = ({label, style, ...sliderProps}) => (
  <Slider
    accessibilityLabel={label}
    aria-valuemin={sliderProps.minimumValue}
    aria-valuemax={sliderProps.maximumValue}
    aria-valuenow={sliderProps.value}
    minimumTrackTintColor={colors.accent}
    maximumTrackTintColor={colors.borderStrong}
    thumbTintColor={colors.text}
    tapToSeek
    style={[styles.slider, style]}
    {...sliderProps}
  />
);

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget},
});

export default ValueSlider;
