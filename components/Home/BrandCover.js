import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {colors, spacing} from '../../constants/theme';
import {useBrand} from '../../tools/api/brand';
import {getContentColor} from '../../tools/hexColor';
import {getScriptLines} from '../../tools/shoots/script';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

// Relative to the screen's width, like the cover, so that four lines always fit.
const FONT_SIZE_RATIO = 0.044;
const LINE_HEIGHT_RATIO = 0.058;

const getCoverIcon = ({isRecap, script}) => {
  if (isRecap) {
    return 'images-outline';
  }
  return script ? 'document-text-outline' : 'videocam-outline';
};

// Derived from the id, so that a shoot keeps its colour as the list changes.
const getCoverColor = (brandColors, shootId) =>
  brandColors[parseInt(shootId.slice(-2), 16) % brandColors.length] ??
  colors.accentBorder;

/** Fills the cover of a shoot without footage: its opening line in the brand's colour and font. */
const BrandCover = ({shoot, isGrid}) => {
  const brand = useBrand().data;
  const {width} = useWindowDimensions();
  if (!brand) {
    return null;
  }
  const backgroundColor = getCoverColor(brand.colors, shoot.id);
  const color = getContentColor(backgroundColor);
  const icon = getCoverIcon(shoot);
  const [openingLine] = getScriptLines(shoot.script);
  if (!isGrid || !openingLine) {
    return (
      <View
        style={[StyleSheet.absoluteFill, styles.iconCover, {backgroundColor}]}>
        <Icon name={icon} size={isGrid ? 36 : 24} color={color} />
      </View>
    );
  }
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.textCover, {backgroundColor}]}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        color={color}
        numberOfLines={4}
        allowFontScaling={false}
        style={{
          fontFamily: BRAND_FONTS[brand.headingFont].headingFace,
          fontSize: width * FONT_SIZE_RATIO,
          lineHeight: width * LINE_HEIGHT_RATIO,
        }}>
        {openingLine}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  iconCover: {alignItems: 'center', justifyContent: 'center'},
  textCover: {gap: 6, padding: spacing.md},
});

export default BrandCover;
