import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {getImageSource} from '../../tools/api/assets';
import Icon from '../common/Icon';

/** `render` is null once its shoot has been deleted. */
const VideoThumbnail = ({render, style, children}) => (
  <View style={[styles.frame, style]}>
    {render?.thumbnailUrl ? (
      <Image
        source={getImageSource(render.thumbnailUrl)}
        recyclingKey={render.id}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Icon name="videocam-outline" color="textMuted" />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    width: 52,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});

export default VideoThumbnail;
