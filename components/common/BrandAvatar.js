import {Image} from 'expo-image';
import {StyleSheet, Text, View} from 'react-native';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {colors, radii} from '../../constants/theme';

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
// The relative luminance at which dark and white text have equal contrast.
const LIGHT_LUMINANCE = 0.19;

const isLightColor = hexColor => {
  const luminance = LUMA_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16);
    return sum + weight * (channel / 255) ** 2.2;
  }, 0);
  return luminance > LIGHT_LUMINANCE;
};

/** The brand's logo in a circle, or its initial on its first colour. */
const BrandAvatar = ({brand, size = 42}) => {
  const {logo} = brand;
  const brandColor = brand.colors[0] ?? colors.primaryButton;
  const [initial = ''] = brand.name.trim();
  const backgroundColor = logo ? colors.borderStrong : brandColor;
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {logo ? (
        <Image
          accessibilityLabel=""
          source={{uri: logo.url, cacheKey: logo.assetId}}
          contentFit={logo.hasAlpha ? 'contain' : 'cover'}
          style={logo.hasAlpha ? styles.insetLogo : styles.fullLogo}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={{
            color: isLightColor(brandColor) ? colors.background : colors.text,
            fontFamily: BRAND_FONTS[brand.headingFont].headingFace,
            fontSize: size * 0.46,
          }}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  fullLogo: {width: '100%', height: '100%'},
  insetLogo: {width: '72%', height: '72%'},
});

export default BrandAvatar;
