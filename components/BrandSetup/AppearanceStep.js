import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {scaleSize, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import BrandedFrame from '../common/BrandedFrame';
import Card from '../common/Card';
import ColorsField from './ColorsField';
import FontField from './FontField';
import LogoField from './LogoField';

const AppearanceStep = ({control, logoImport}) => {
  const brand = useWatch({control});
  return (
    <>
      <Card hasGradient style={styles.preview}>
        <BrandedFrame
          brand={brand}
          text="made for you"
          width={scaleSize(124)}
        />
        <View style={styles.previewText}>
          <AppText variant="label" color="accentText">
            Live preview
          </AppText>
          <AppText
            variant="title"
            numberOfLines={3}
            style={[
              styles.name,
              {fontFamily: BRAND_FONTS[brand.headingFont].headingFace},
            ]}>
            {brand.name}
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
            style={{fontFamily: BRAND_FONTS[brand.bodyFont].bodyFace}}>
            Your logo, colours and fonts go on every video.
          </AppText>
        </View>
      </Card>
      <LogoField control={control} brand={brand} logoImport={logoImport} />
      <ColorsField control={control} />
      <View style={styles.fonts}>
        <FontField
          control={control}
          name="headingFont"
          label="Heading font"
          faceKey="headingFace"
        />
        <FontField
          control={control}
          name="bodyFont"
          label="Body font"
          faceKey="bodyFace"
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  previewText: {flex: 1, gap: spacing.xs},
  // Each family needs its own line height.
  name: {lineHeight: undefined},
  fonts: {flexDirection: 'row', gap: spacing.md},
});

export default AppearanceStep;
