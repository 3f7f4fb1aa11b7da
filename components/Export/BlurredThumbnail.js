import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';

import {getThumbnailSource} from '../../tools/editing/imageSources';

const BLUR_RADIUS = 16;

/** Stands in for the video until it has been rendered and its cover has loaded. */
const BlurredThumbnail = ({composition}) => (
  <Image
    accessibilityLabel=""
    source={getThumbnailSource(composition.clips[0]?.asset)}
    blurRadius={BLUR_RADIUS}
    style={StyleSheet.absoluteFill}
  />
);

export default BlurredThumbnail;
