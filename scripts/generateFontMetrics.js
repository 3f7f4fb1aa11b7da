// Writes the glyph measurements of every bundled font, in hundredths of an em.
const fs = require('node:fs');

const fontkit = require('fontkit');

const FONT_FILES_PATH = 'constants/fontFiles.js';
const OUTPUT_PATH = 'constants/generated/fontMetrics.json';
// Latin, Greek and Cyrillic, Vietnamese, punctuation. Bounds are inclusive.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x386, 0x45f],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
];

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

const fontImports = fs
  .readFileSync(FONT_FILES_PATH, 'utf8')
  .matchAll(/import {(\w+)} from '(.+)'/g);
const metrics = Object.fromEntries(
  Array.from(fontImports, ([, fontFace, modulePath]) => [
    fontFace,
    measureFont(
      fontkit.openSync(require.resolve(`${modulePath}/${fontFace}.ttf`)),
    ),
  ]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);
