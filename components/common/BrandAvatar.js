import {Image} from 'expo-image';
import {StyleSheet, Text, View} from 'react-native';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {colors, radii} from '../../constants/theme';
import {getContentColor} from '../../tools/hexColor';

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
            color: colors[getContentColor(brandColor)],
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
