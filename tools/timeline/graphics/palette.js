const LIGHT = '#FFFFFF';
const DARK = '#111318';
const DEFAULT_BRAND_COLOR = '#FFD23F';
const DEFAULT_BACKGROUND = '#1A2D45';
const DIMMED_LIGHT = '#B4B9C2';
// Text in a video is large, for which WCAG asks for a contrast of 3.
const MIN_TEXT_CONTRAST = 3.5;
// Higher, because footage shows through a translucent dark plate.
const MIN_HIGHLIGHT_CONTRAST = 6;
// A pill only has to be seen, not read.
const MIN_PILL_CONTRAST = {onDark: 2.5, onLight: 1.5};
// Chroma is the spread of the channels. Below `hue` a colour is a grey, and below
// `highlight` it is hard to tell from white.
const MIN_CHROMA = {hue: 20, highlight: 100};
const MIN_BACKGROUND_LUMINANCE = 0.015;
const MIX_STEP = 0.05;

const parseColor = color =>
  [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));

const mapChannels = (color, mapChannel) =>
  `#${parseColor(color)
    .map((channel, index) =>
      Math.round(mapChannel(channel, index)).toString(16).padStart(2, '0'),
    )
    .join('')}`.toUpperCase();

// WCAG relative luminance.
const getLuminance = color => {
  const [red, green, blue] = parseColor(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

export const getContrast = (first, second) => {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

const getChroma = color =>
  Math.max(...parseColor(color)) - Math.min(...parseColor(color));

const hasHue = color => getChroma(color) >= MIN_CHROMA.hue;

const isHighlight = color =>
  getChroma(color) >= MIN_CHROMA.highlight &&
  getContrast(color, DARK) >= MIN_HIGHLIGHT_CONTRAST;

const mixColors = (color, target, ratio) =>
  mapChannels(
    color,
    (channel, index) => channel + (parseColor(target)[index] - channel) * ratio,
  );

const getTextColor = surface =>
  getContrast(LIGHT, surface) >= MIN_TEXT_CONTRAST ? LIGHT : DARK;

/** Keeps the hue of `color`, deepens a pastel, and brightens a dark colour until it reads on DARK. */
const createHighlight = color => {
  if (!hasHue(color)) {
    return LIGHT;
  }
  const maxChannel = Math.max(...parseColor(color));
  const gain = Math.max(
    255 / maxChannel,
    MIN_CHROMA.highlight / getChroma(color),
  );
  let highlight = mapChannels(
    color,
    channel => 255 - (maxChannel - channel) * gain,
  );
  while (getContrast(highlight, DARK) < MIN_HIGHLIGHT_CONTRAST) {
    highlight = mixColors(highlight, LIGHT, MIX_STEP);
  }
  return highlight;
};

/** The darkest brand colour that is not near black frames footage best. */
const selectBackground = brandColors =>
  brandColors
    .filter(color => getLuminance(color) >= MIN_BACKGROUND_LUMINANCE)
    .sort((first, second) => getLuminance(first) - getLuminance(second))[0] ??
  DEFAULT_BACKGROUND;

/** Derives colours that are readable together from any list of brand colours. */
export const createPalette = brandColors => {
  const primary = brandColors[0] ?? DEFAULT_BRAND_COLOR;
  const accent =
    brandColors.find(isHighlight) ?? brandColors.find(hasHue) ?? primary;
  const bright = isHighlight(accent) ? accent : createHighlight(accent);
  // The accent, or a substitute where it would vanish on dark footage or on a white plate.
  const lightAccent =
    getContrast(accent, DARK) >= MIN_PILL_CONTRAST.onDark ? accent : bright;
  const darkAccent =
    [accent, bright].find(
      color =>
        isHighlight(color) ||
        getContrast(color, LIGHT) >= MIN_PILL_CONTRAST.onLight,
    ) ?? DARK;
  return {
    light: LIGHT,
    dark: DARK,
    primary,
    onPrimary: getTextColor(primary),
    accent,
    onAccent: getTextColor(accent),
    lightAccent,
    onLightAccent: getTextColor(lightAccent),
    darkAccent,
    onDarkAccent: getTextColor(darkAccent),
    bright,
    // A grey cannot stand out among white words, so the spoken word is white and the others dim.
    resting: bright === LIGHT ? DIMMED_LIGHT : LIGHT,
    background: selectBackground(brandColors),
  };
};
