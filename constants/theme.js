import {Dimensions} from 'react-native';

const REFERENCE_WIDTH = 375;
const MAX_SCALE = 1.15;

const {width, height} = Dimensions.get('window');
const screenScale = Math.min(
  Math.min(width, height) / REFERENCE_WIDTH,
  MAX_SCALE,
);

/** Scales a length drawn for a 375 x 812 screen to this device. */
export const scaleSize = size => Math.round(size * screenScale);

/** Type scales at half the rate of lengths. */
export const scaleFontSize = size => Math.round((size * (1 + screenScale)) / 2);

/** Returns the six-digit hex `color` with an alpha channel of `opacity`. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const colors = {
  background: '#010914',
  surface: '#010E1E',
  surfaceRaised: '#111D2E',
  border: '#1A2D45',
  borderStrong: '#33496A',
  cardGradient: ['#011A35', '#010E1E'],
  primaryButton: '#1A73E8',
  recording: '#FF4444',
  text: '#FFFFFF',
  textSecondary: '#C5D0DC',
  textMuted: '#8395AC',
  accent: '#2F8CFF',
  accentText: '#7FB6FF',
  accentSurface: '#071C38',
  accentBorder: '#35609A',
  glow: '#0099FF',
  success: '#7BC47F',
  warning: '#F5A623',
  danger: '#FF6B6B',
  scrim: '#000000B3',
  transparent: 'transparent',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  input: 10,
  button: 12,
  thumbnail: 12,
  card: 16,
  full: 999,
};

export const sizes = {
  touchTarget: 44,
  control: Math.min(Math.max(scaleSize(50), 48), 54),
};

export const fontFaces = {
  regular: 'Roboto_400Regular',
  italic: 'Roboto_400Regular_Italic',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  black: 'Roboto_900Black',
};

const createTextStyle = (size, fontFamily, lineHeightRatio = 1.35) => ({
  fontFamily,
  fontSize: scaleFontSize(size),
  lineHeight: Math.round(scaleFontSize(size) * lineHeightRatio),
});

export const typography = {
  display: createTextStyle(28, fontFaces.black, 1.2),
  title: createTextStyle(22, fontFaces.bold, 1.25),
  heading: createTextStyle(17, fontFaces.bold),
  reading: createTextStyle(16, fontFaces.regular, 1.4),
  body: createTextStyle(15, fontFaces.regular),
  bodyStrong: createTextStyle(15, fontFaces.bold),
  detail: createTextStyle(13, fontFaces.regular),
  detailStrong: createTextStyle(13, fontFaces.medium),
  caption: createTextStyle(11, fontFaces.medium),
  label: {
    ...createTextStyle(12, fontFaces.bold),
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
};
