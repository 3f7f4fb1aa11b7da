import {BRAND_FONTS} from '../../../constants/brandFonts';
import fontMetrics from '../../../constants/generated/fontMetrics.json';
import {createPalette} from './palette';

/** Resolves a brand to what graphics are drawn with. A font is its metrics and its `face`. */
export const createBrandKit = brand => {
  const getFont = (family, role) => {
    const face = (BRAND_FONTS[family] ?? BRAND_FONTS.Roboto)[role];
    return {face, ...fontMetrics[face]};
  };
  return {
    name: brand.name,
    logo: brand.logo,
    palette: createPalette(brand.colors),
    fonts: {
      heading: getFont(brand.headingFont, 'headingFace'),
      body: getFont(brand.bodyFont, 'bodyFace'),
    },
  };
};
