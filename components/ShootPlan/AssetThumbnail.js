import {Image} from 'expo-image';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {colors, radii} from '../../constants/theme';
import {getImageSource} from '../../tools/api/assets';
import {useThumbnailUri} from '../../tools/uploads/useThumbnailUri';
import ColorLayers from '../common/ColorLayers';
import Icon from '../common/Icon';

const Checkerboard = () => {
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={16}
          height={16}
          patternUnits="userSpaceOnUse">
          <Path d="M0 0h8v16h8V8H0z" fill={colors.borderStrong} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
};

const AssetThumbnail = ({asset, style, children}) => {
  const isPhoto = asset.kind === 'photo';
  const uri = useThumbnailUri(asset);
  return (
    <View style={[styles.frame, style]}>
      {asset.hasAlpha ? (
        <Checkerboard />
      ) : (
        <Icon
          name={isPhoto ? 'image-outline' : 'film-outline'}
          size={28}
          color="accentBorder"
        />
      )}
      {uri && (
        <>
          <Image
            accessibilityLabel=""
            source={getImageSource(uri)}
            contentFit={asset.hasAlpha ? 'contain' : 'cover'}
            autoplay={false}
            transition={150}
            style={StyleSheet.absoluteFill}
          />
          <ColorLayers layers={asset.look?.colorLayers} />
        </>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default AssetThumbnail;
