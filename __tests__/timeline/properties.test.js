import fc from 'fast-check';

import fontMetrics from '../../constants/generated/fontMetrics.json';
import {FRAME_WIDTH, SAFE_AREA} from '../../constants/video';
import {buildTimeline} from '../../tools/timeline/composition';
import {
  convertFramesToMs,
  getEndFrame,
  hasOverlap,
} from '../../tools/timeline/frames';
import {
  createPalette,
  getContrast,
} from '../../tools/timeline/graphics/palette';
import {measureText} from '../../tools/timeline/graphics/text';
import {createAnchor, resolveAnchor} from '../../tools/timeline/timeMapping';
import {getAudioRange} from '../support/timelineFixtures';
import {
  colorsArbitrary,
  editedCompositionArbitrary,
  styledCompositionArbitrary,
} from './arbitraries';

const assertProperty = (arbitrary, checkValue) =>
  fc.assert(fc.property(arbitrary, checkValue), {seed: 20270108, numRuns: 150});

const sumFrameCounts = ranges =>
  ranges.reduce((sum, range) => sum + range.frameCount, 0);

const listCaptionTexts = timeline =>
  timeline.graphics.flatMap(graphic =>
    graphic.elements.map(element => element.text),
  );

const listAudioRanges = ({clips}, assetId) =>
  clips.filter(clip => clip.assetId === assetId).map(getAudioRange);

const isValidRange = ({startFrame = 0, frameCount = 1}, maxEndFrame) =>
  Number.isInteger(startFrame) &&
  Number.isInteger(frameCount) &&
  startFrame >= 0 &&
  frameCount >= 1 &&
  startFrame + frameCount <= maxEndFrame;

const getBounds = element => {
  if (element.rect) {
    const {x, y, width, height} = element.rect;
    return {left: x, top: y, right: x + width, bottom: y + height};
  }
  const {
    text,
    fontFace,
    sizePx,
    centerX,
    baselineY,
    outlineWidth = 0,
  } = element;
  const font = fontMetrics[fontFace];
  const halfWidth =
    (measureText(text, font).widthEm * sizePx) / 2 + outlineWidth;
  return {
    left: Math.round(centerX - halfWidth),
    right: Math.round(centerX + halfWidth),
    top: Math.round(baselineY - (font.ascent * sizePx) / 100 - outlineWidth),
    bottom: Math.round(
      baselineY + (font.descent * sizePx) / 100 + outlineWidth,
    ),
  };
};

// The end card's scrim covers the whole frame by design.
const listContentBounds = graphic =>
  graphic.elements
    .filter(element => element.rect?.width !== FRAME_WIDTH)
    .map(getBounds);

const isInSafeArea = ({left, top, right, bottom}) =>
  left >= SAFE_AREA.left &&
  top >= SAFE_AREA.top &&
  bottom <= SAFE_AREA.bottom &&
  right <=
    (bottom > SAFE_AREA.buttonsTop ? SAFE_AREA.buttonsLeft : SAFE_AREA.right);

describe('after any series of edits', () => {
  test('the video ends with the later of the main footage and the b-roll', () => {
    assertProperty(editedCompositionArbitrary, ({timeline}) => {
      expect(timeline.frameCount).toBe(
        Math.max(
          sumFrameCounts(timeline.clips),
          ...timeline.broll.map(getEndFrame),
        ),
      );
    });
  });

  test('there is no gap without footage', () => {
    assertProperty(editedCompositionArbitrary, ({timeline, broll}) => {
      let coveredFrameCount = sumFrameCounts(timeline.clips);
      for (const entry of broll) {
        expect(entry.startFrame).toBeLessThanOrEqual(coveredFrameCount);
        coveredFrameCount = Math.max(coveredFrameCount, getEndFrame(entry));
      }
    });
  });

  test('no clip plays any speech of a deleted word', () => {
    assertProperty(editedCompositionArbitrary, ({timeline, words}) => {
      const isAudible = word =>
        listAudioRanges(timeline, word.assetId).some(
          ([startMs, endMs]) => startMs < word.endMs && word.startMs < endMs,
        );
      expect(words.filter(word => word.isDeleted && isAudible(word))).toEqual(
        [],
      );
    });
  });

  test('no cut removes any speech of a kept word', () => {
    assertProperty(editedCompositionArbitrary, ({timeline, words}) => {
      // A take's last word can end in the partial frame that follows its last whole one.
      const isComplete = word =>
        listAudioRanges(timeline, word.assetId).some(
          ([startMs, endMs]) =>
            startMs <= word.startMs &&
            (word.sourceNext ? word.endMs : word.startMs) <= endMs,
        );
      expect(
        words.filter(word => !word.isDeleted && !isComplete(word)),
      ).toEqual([]);
    });
  });

  test("audio offsets are within the renderer's limit", () => {
    assertProperty(editedCompositionArbitrary, ({timeline: {clips}}) => {
      const isValidOffset = (offsetMs = 0) =>
        Number.isInteger(offsetMs) && Math.abs(offsetMs) <= 33;
      expect(
        clips
          .flatMap(clip => [clip.audioStartOffsetMs, clip.audioEndOffsetMs])
          .filter(offsetMs => !isValidOffset(offsetMs)),
      ).toEqual([]);
    });
  });

  test('the captions hold the kept words in order, and no deleted word', () => {
    assertProperty(editedCompositionArbitrary, ({timeline, words}) => {
      expect([...new Set(listCaptionTexts(timeline).filter(Boolean))]).toEqual(
        words.filter(word => !word.isDeleted).map(word => word.text),
      );
    });
  });

  test('every range is whole frames inside the video', () => {
    assertProperty(
      editedCompositionArbitrary,
      ({timeline: {frameCount, clips, zooms, broll, graphics}}) => {
        expect(
          [...clips, ...zooms, ...broll, ...graphics].filter(
            range => !isValidRange(range, frameCount),
          ),
        ).toEqual([]);
      },
    );
  });

  test('video is read only from inside its source', () => {
    assertProperty(editedCompositionArbitrary, ({clips, broll}) => {
      for (const {asset, sourceStartFrame, frameCount} of [
        ...clips,
        ...broll,
      ]) {
        expect(sourceStartFrame).toBeGreaterThanOrEqual(0);
        expect(
          convertFramesToMs(sourceStartFrame + frameCount),
        ).toBeLessThanOrEqual(asset.durationMs);
      }
    });
  });

  test('zooms lie on the main footage, in order and apart', () => {
    assertProperty(editedCompositionArbitrary, ({timeline: {zooms, clips}}) => {
      zooms.forEach((zoom, index) => {
        expect(getEndFrame(zoom)).toBeLessThanOrEqual(
          zooms[index + 1]?.startFrame ?? sumFrameCounts(clips),
        );
      });
    });
  });

  test('the memoised timeline equals one built from the saved edit alone', () => {
    assertProperty(editedCompositionArbitrary, ({inputs, edit, timeline}) => {
      const savedEdit = JSON.parse(JSON.stringify(edit));
      expect(JSON.stringify(buildTimeline({...inputs, edit: savedEdit}))).toBe(
        JSON.stringify(timeline),
      );
    });
  });

  test('the anchor of each frame resolves to that frame', () => {
    assertProperty(editedCompositionArbitrary, composition => {
      const frames = [...Array(composition.frameCount).keys()];
      expect(
        frames.filter(
          frame =>
            resolveAnchor(composition, createAnchor(composition, frame)) !==
            frame,
        ),
      ).toEqual([]);
    });
  });
});

describe('with any brand, style and text', () => {
  test('graphics stay inside the safe area', () => {
    assertProperty(styledCompositionArbitrary, ({timeline}) => {
      expect(
        timeline.graphics
          .flatMap(listContentBounds)
          .filter(bounds => !isInSafeArea(bounds)),
      ).toEqual([]);
    });
  });

  test('captions, the text card and the brand mark never cover each other', () => {
    const getRows = graphic => ({
      top: Math.min(...listContentBounds(graphic).map(bounds => bounds.top)),
      bottom: Math.max(
        ...listContentBounds(graphic).map(bounds => bounds.bottom),
      ),
    });
    assertProperty(styledCompositionArbitrary, ({timeline: {graphics}}) => {
      graphics.forEach((graphic, index) => {
        const rows = getRows(graphic);
        const otherRows = graphics
          .slice(index + 1)
          .filter(other => hasOverlap(graphic, other))
          .map(getRows);
        expect(
          otherRows.filter(
            other => other.top < rows.bottom && rows.top < other.bottom,
          ),
        ).toEqual([]);
      });
    });
  });

  test("elements are within the renderer's limits", () => {
    const isValidElement = ({text = 'x', sizePx = 4, outlineWidth = 0}) =>
      text.length >= 1 &&
      text.length <= 200 &&
      sizePx >= 4 &&
      sizePx <= 400 &&
      outlineWidth <= 40;
    assertProperty(styledCompositionArbitrary, ({timeline}) => {
      for (const {elements, frameCount} of timeline.graphics) {
        expect(elements.length).toBeLessThanOrEqual(200);
        expect(
          elements.filter(
            element =>
              !isValidElement(element) || !isValidRange(element, frameCount),
          ),
        ).toEqual([]);
      }
    });
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onLightAccent', 'lightAccent'],
    ['onDarkAccent', 'darkAccent'],
    ['bright', 'dark'],
    ['resting', 'dark'],
  ])('%s text on %s has a contrast of 3.5', (textKey, surfaceKey) => {
    assertProperty(colorsArbitrary, colors => {
      const palette = createPalette(colors);
      expect(
        getContrast(palette[textKey], palette[surfaceKey]),
      ).toBeGreaterThanOrEqual(3.5);
    });
  });
});
