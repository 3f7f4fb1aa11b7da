/**
 * How each text layout is drawn. `verticalPosition` runs from 0, the top of the free area, to 1,
 * its bottom. Slots name a font and palette colours of the brand kit.
 */
export const CARD_DESIGNS = {
  hook: {
    durationSeconds: 3,
    verticalPosition: 0,
    gap: 0,
    slots: [
      {
        font: 'heading',
        maxSizePx: 84,
        maxLineCount: 2.2,
        color: 'dark',
        plateColor: 'light',
        plateShape: 'label',
      },
    ],
  },
  title: {
    durationSeconds: 4,
    verticalPosition: 0,
    gap: 10,
    slots: [
      {
        font: 'heading',
        maxSizePx: 100,
        maxLineCount: 1.5,
        color: 'onAccent',
        plateColor: 'accent',
        plateShape: 'label',
      },
      {
        font: 'body',
        maxSizePx: 44,
        maxLineCount: 1.8,
        color: 'dark',
        plateColor: 'light',
        plateShape: 'capsule',
      },
    ],
  },
  lowerThird: {
    durationSeconds: 5,
    // Just above captions at their default height.
    verticalPosition: 0.75,
    gap: 2,
    isLeftAligned: true,
    backdrop: 'nameplate',
    slots: [
      {font: 'heading', maxSizePx: 54, maxLineCount: 1.8, color: 'dark'},
      {font: 'body', maxSizePx: 36, maxLineCount: 1.8, color: 'dark'},
    ],
  },
  endCard: {
    durationSeconds: 3,
    isAtEnd: true,
    verticalPosition: 0.42,
    gap: 40,
    backdrop: 'scrim',
    slots: [
      {font: 'heading', maxSizePx: 124, maxLineCount: 2.7, color: 'light'},
      {
        font: 'heading',
        maxSizePx: 54,
        maxLineCount: 1.6,
        color: 'onLightAccent',
        plateColor: 'lightAccent',
        plateShape: 'capsule',
      },
    ],
  },
};
