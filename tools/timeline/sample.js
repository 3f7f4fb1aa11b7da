import {FRAME_RATE, SAFE_AREA} from '../../constants/video';
import {createDefaultEdit} from './edit';
import {convertFramesToMs} from './frames';
import {createBrandKit} from './graphics/brandKit';
import {buildGraphics} from './graphics/buildGraphics';
import {getVisibleGraphics} from './graphics/elements';
import {layOutTextCard} from './graphics/textCard';
import {createMemoizer} from './memo';

const WORD_FRAME_COUNT = FRAME_RATE / 3;

const createSampleSpan = (text, index) => {
  const startFrame = index * WORD_FRAME_COUNT;
  return {
    startFrame,
    sourceStartFrame: startFrame,
    frameCount: WORD_FRAME_COUNT,
    word: {
      text,
      startMs: convertFramesToMs(startFrame),
      endMs: convertFramesToMs(startFrame + WORD_FRAME_COUNT),
    },
  };
};

/** Returns the graphics that `edit` would draw while the second word of `text` is spoken. */
export const buildSampleGraphics = ({
  brand,
  edit = createDefaultEdit(),
  text = 'Your words here',
}) => {
  const spans = text.split(' ').map(createSampleSpan);
  const frameCount = spans.length * WORD_FRAME_COUNT;
  const {graphics} = buildGraphics({
    spans,
    frameCount,
    edit,
    kit: createBrandKit(brand),
    memoize: createMemoizer(),
  });
  return getVisibleGraphics(
    graphics,
    Math.min(2 * WORD_FRAME_COUNT, frameCount) - 1,
  );
};

/** Returns the `graphics` of the text card of `edit`, which must have text, and the `rect` that they occupy. */
export const buildCardSample = ({brand, edit}) => {
  const {graphics, rect} = layOutTextCard({
    edit,
    kit: createBrandKit(brand),
    freeArea: SAFE_AREA,
    videoFrameCount: 1,
  });
  return {graphics, rect};
};
