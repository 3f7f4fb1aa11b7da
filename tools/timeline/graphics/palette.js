const LIGHT = '#FFFFFF';
const DARK = '#111318';
const DEFAULT_BRAND_COLOR = '#FFD23F';
const DEFAULT_BACKGROUND = '#1A2D45';
const DIMMED_LIGHT = '#B4B9C2';
// Text in a video is large, for which WCAG asks for a contrast of 3.
const MIN_TEXT_CONTRAST = 3.5;
// Higher, because footage shows through a translucent dark plate.
const MIN_HIGHLIGHT_CONTRAST = 7;
const MIN_CHROMA = 60;
const MIN_BACKGROUND_LUMINANCE = 0.015;
const MIX_STEP = 0.06;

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

const isColorful = color =>
  Math.max(...parseColor(color)) - Math.min(...parseColor(color)) >= MIN_CHROMA;

/** Mixes `color` with as little of `target` as makes it readable on DARK. */
const mixUntilReadable = (color, target) => {
  const targetChannels = parseColor(target);
  let mixed = color;
  for (
    let ratio = MIX_STEP;
    ratio <= 1 && getContrast(mixed, DARK) < MIN_HIGHLIGHT_CONTRAST;
    ratio += MIX_STEP
  ) {
    mixed = mapChannels(
      color,
      (channel, index) => channel + (targetChannels[index] - channel) * ratio,
    );
  }
  return mixed;
};

const getTextColor = surface =>
  getContrast(LIGHT, surface) >= MIN_TEXT_CONTRAST ? LIGHT : DARK;

/** Raises the brightness first, which keeps the hue vivid, and adds white only if that is not enough. */
const brightenForDark = color => {
  const gain = 255 / Math.max(1, ...parseColor(color));
  const vividColor = mapChannels(color, channel => channel * gain);
  return mixUntilReadable(mixUntilReadable(color, vividColor), LIGHT);
};

/** Derives colours that are readable together from any list of brand colours. */
export const createPalette = brandColors => {
  const primary = brandColors[0] ?? DEFAULT_BRAND_COLOR;
  const accent = brandColors.find(isColorful) ?? primary;
  const brightAccent = brightenForDark(accent);
  const background =
    brandColors.find(
      color => getLuminance(color) >= MIN_BACKGROUND_LUMINANCE,
    ) ?? DEFAULT_BACKGROUND;
  // A grey cannot stand out among white words, so the spoken word is white and the others dim.
  const hasHighlightHue = isColorful(brightAccent);
  return {
    light: LIGHT,
    dark: DARK,
    primary,
    onPrimary: getTextColor(primary),
    accent,
    onAccent: getTextColor(accent),
    bright: hasHighlightHue ? brightAccent : LIGHT,
    resting: hasHighlightHue ? LIGHT : DIMMED_LIGHT,
    background,
    onBackground: getTextColor(background),
  };
};
