import {Image} from 'expo-image';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {getImageSource} from '../../tools/api/assets';
import FrameGraphics from '../Preview/FrameGraphics';
import {getThumbnailSource} from './assetSources';

/** The `viewport` of a frame that shows `graphics` over the thumbnail of `asset`. */
const SamplePicture = ({graphics, viewport, width, asset, logo}) => {
  const scale = width / viewport.width;
  const frameStyle = {
    left: -viewport.x * scale,
    top: -viewport.y * scale,
    width: FRAME_WIDTH * scale,
    height: FRAME_HEIGHT * scale,
  };
  return (
    <View style={styles.picture}>
      <Image
        accessibilityLabel=""
        source={getThumbnailSource(asset)}
        style={[styles.footage, frameStyle]}
      />
      <FrameGraphics
        graphics={graphics}
        imageUris={logo ? {[logo.assetId]: getImageSource(logo.url)} : {}}
        width={width}
        viewport={viewport}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    borderRadius: radii.input,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  footage: {position: 'absolute', opacity: 0.35},
});

export default memo(SamplePicture);
