// Writes the glyph measurements of every brand font, in hundredths of an em.
const fs = require('node:fs');

const fontkit = require('fontkit');

const BRAND_FONTS_PATH = 'constants/brandFonts.js';
const OUTPUT_PATH = 'constants/generated/fontMetrics.json';
// Latin, Greek and Cyrillic, Vietnamese, punctuation. Bounds are inclusive.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x386, 0x45f],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
];

const resolveFontPath = fontFace => {
  const [family, variant] = fontFace.split('_');
  const packageName = family.replace(/\B([A-Z])/g, '-$1').toLowerCase();
  return require.resolve(
    `@expo-google-fonts/${packageName}/${variant}/${fontFace}.ttf`,
  );
};

const measureFont = font => {
  const normalize = length => Math.round((100 * length) / font.unitsPerEm);
  const getBoxes = text => font.glyphsForString(text).map(glyph => glyph.bbox);
  const getAdvance = codePoint =>
    font.hasGlyphForCodePoint(codePoint)
      ? normalize(font.glyphForCodePoint(codePoint).advanceWidth)
      : 0;
  return {
    capHeight: normalize(getBoxes('H')[0].maxY),
    ascent: normalize(Math.max(...getBoxes('Hbdfhkl').map(box => box.maxY))),
    descent: normalize(-Math.min(...getBoxes('gjpqy').map(box => box.minY))),
    ranges: CODE_POINT_RANGES.map(([firstCodePoint, lastCodePoint]) => ({
      firstCodePoint,
      advances: Array.from(
        {length: lastCodePoint - firstCodePoint + 1},
        (_, offset) => getAdvance(firstCodePoint + offset),
      ),
    })).filter(range => range.advances.some(Boolean)),
  };
};

const fontFaces = fs
  .readFileSync(BRAND_FONTS_PATH, 'utf8')
  .match(/\w+_\d00\w+/g);
const metrics = Object.fromEntries(
  fontFaces.map(fontFace => [
    fontFace,
    measureFont(fontkit.openSync(resolveFontPath(fontFace))),
  ]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);
