import {colors} from '../constants/theme';
import {getContrast} from './timeline/graphics/palette';

/** Returns `text` as #RRGGBB, or null. Accepts three digits, any case, and no "#". */
export const parseHexColor = text => {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) {
    return `#${digits.replace(/./g, '$&$&')}`;
  }
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
};

/** Returns the key of the theme colour, light or dark, that is more legible on `hexColor`. */
export const getContentColor = hexColor =>
  getContrast(colors.text, hexColor) >= getContrast(colors.background, hexColor)
    ? 'text'
    : 'background';
