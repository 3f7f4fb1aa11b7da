import {createRange, getEndFrame, hasFrames} from '../frames';
import {createBox, createTextElements, padRect, scaleElement} from './elements';

// Any lighter colour shows as a halo on dark clothes.
const OUTLINE_COLOR = '#000000';
const PILL_PADDING_EM = 0.17;
const PILL_RADIUS_EM = 0.24;
const MAX_POP_GROWTH = 0.14;
// Frames count from when the word is spoken.
const POP_STEPS = [
  {startFrame: 0, endFrame: 2, strength: 1},
  {startFrame: 2, endFrame: 3, strength: 0.45},
  {startFrame: 3, endFrame: Infinity, strength: 0},
];

/** Repeats `elements` over `range`, first enlarged about the word's centre and then settling. */
const addPop = (elements, range, {token, rect}, popEm) => {
  const growth = Math.min(MAX_POP_GROWTH, (2 * popEm) / token.widthEm);
  const origin = {x: rect.x + rect.width / 2, y: rect.y + rect.height / 2};
  return POP_STEPS.filter(step => step.startFrame < range.frameCount).flatMap(
    ({startFrame, endFrame, strength}) => {
      const stepRange = createRange(
        range.startFrame + startFrame,
        Math.min(range.startFrame + endFrame, getEndFrame(range)),
      );
      return elements.map(element =>
        Object.assign(
          scaleElement(element, 1 + growth * strength, origin),
          stepRange,
        ),
      );
    },
  );
};

/** `word.phases` holds the word's upcoming, active and spoken ranges within its page. */
export const drawWord = (word, {style, font, palette, baselineEm}) => {
  const {token, rect, sizePx, phases} = word;

  const drawText = ({
    color,
    range,
    offsetEm = 0,
    outlineEm = style.outlineEm,
  }) =>
    createTextElements(
      token,
      {
        font,
        sizePx,
        left: rect.x,
        baselineY: rect.y + (baselineEm + offsetEm) * sizePx,
      },
      {
        color,
        range,
        outlineColor: OUTLINE_COLOR,
        outlineWidth: Math.round(outlineEm * sizePx),
      },
    );

  const drawShadow = () =>
    drawText({color: OUTLINE_COLOR, offsetEm: style.shadowEm}).filter(
      element => element.type === 'text',
    );

  const drawPhase = phase => {
    const range = phases[phase];
    const color = palette[style.colors[phase]];
    if (!hasFrames(range)) {
      return [];
    }
    if (phase !== 'active' || !style.pill) {
      return drawText({color, range});
    }
    const pill = createBox({
      rect: padRect(rect, PILL_PADDING_EM * sizePx, 0),
      color: palette[style.pill],
      cornerRadius: PILL_RADIUS_EM * sizePx,
      range,
    });
    return [pill, ...drawText({color, range, outlineEm: 0})];
  };

  const activeElements = drawPhase('active');
  return [
    ...(style.shadowEm > 0 ? drawShadow() : []),
    ...drawPhase('upcoming'),
    ...(style.popEm > 0
      ? addPop(activeElements, phases.active, word, style.popEm)
      : activeElements),
    ...drawPhase('spoken'),
  ];
};
