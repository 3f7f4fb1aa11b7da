import {LinearGradient} from 'expo-linear-gradient';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {getLogoSources} from '../../tools/editing/imageSources';
import Icon from '../common/Icon';
import FrameGraphics from '../Preview/FrameGraphics';

// Light enough to show the dark outlines and plates.
const BACKGROUND_COLORS = [colors.borderStrong, colors.border];

/** The `viewport` of a frame that shows `graphics`, `width` points wide. */
const SamplePicture = ({graphics, viewport, width, logo}) => (
  <LinearGradient colors={BACKGROUND_COLORS} style={styles.picture}>
    <FrameGraphics
      graphics={graphics}
      imageUris={getLogoSources(logo)}
      width={width}
      viewport={viewport}
    />
    {graphics.length === 0 && (
      <View style={[StyleSheet.absoluteFill, styles.empty]}>
        <Icon name="ban-outline" size={26} color="textSecondary" />
      </View>
    )}
  </LinearGradient>
);

const styles = StyleSheet.create({
  picture: {borderRadius: radii.input, overflow: 'hidden'},
  empty: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(SamplePicture);
