import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import presenterImage from '../../assets/presenter-warm.jpg';
import {radii} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {buildSampleGraphics} from '../../tools/timeline/sample';
import FrameGraphics from '../Preview/FrameGraphics';

/** A sample video frame with the captions and logo that `brand` gives it. */
const BrandedFrame = ({brand, text, width}) => (
  <View aria-hidden style={[styles.frame, {width}]}>
    <Image source={presenterImage} style={StyleSheet.absoluteFill} />
    <View style={StyleSheet.absoluteFill}>
      <FrameGraphics
        graphics={buildSampleGraphics({brand, text})}
        imageUris={brand.logo ? {[brand.logo.assetId]: brand.logo.url} : {}}
        width={width}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
});

export default BrandedFrame;
