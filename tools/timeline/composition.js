import {FRAME_RATE, MAX_FRAME_COUNT} from '../../constants/video';
import {redirectAnchors} from './attempts';
import {placeBroll} from './broll';
import {clamp, getEndFrame, isPhoto} from './frames';
import {createBrandKit} from './graphics/brandKit';
import {buildGraphics} from './graphics/buildGraphics';
import {buildMainTrack} from './mainTrack';
import {createMemoizer} from './memo';
import {deriveSentences} from './sentences';
import {serializeTimeline} from './serialization';
import {resolveAnchor} from './timeMapping';
import {placeZooms} from './zooms';

const DEFAULT_COVER_FRAME = FRAME_RATE / 2;

/** The transcript and the assets load separately, so a take counts only once both know it. */
const selectFootage = ({transcript, assets, shoot}) => {
  const usableAssets = assets.filter(
    asset => asset.isUsable && asset.isKept && !asset.isArchived,
  );
  const isMain = asset =>
    shoot.isRecap
      ? isPhoto(asset)
      : asset.role === 'main' &&
        (isPhoto(asset) || transcript?.assetIds.includes(asset.id));
  return {
    mainAssets: usableAssets.filter(isMain),
    brollAssets: usableAssets.filter(asset => asset.role === 'broll'),
  };
};

const getExportDisabledReason = (frameCount, words) => {
  if (frameCount > MAX_FRAME_COUNT) {
    return 'This video is longer than 10 minutes. Cut some of it to export.';
  }
  if (frameCount > 0) {
    return null;
  }
  return words.length > 0
    ? 'Every word is cut. Restore a word or add b-roll to export.'
    : 'There is nothing to play yet. Record or import some footage.';
};

/**
 * Applies `edit` to the shoot. The composition holds the Timeline, which is null when nothing
 * plays, and the same content with ids and output frames for the editor's controls.
 * Passing the same `memoize` to each call skips the sentences that have not changed.
 */
export const composeEdit = (
  {transcript, edit, assets, shoot, brand},
  memoize = createMemoizer(),
) => {
  const {mainAssets, brollAssets} = selectFootage({transcript, assets, shoot});
  const sentences = deriveSentences(
    {transcriptWords: transcript?.words ?? [], mainAssets, edit},
    memoize,
  );
  const words = [].concat(...sentences.map(sentence => sentence.words));
  const mainTrack = buildMainTrack(words, mainAssets, edit);
  const redirectedEdit = redirectAnchors(edit, sentences);
  const zooms = placeZooms(mainTrack, redirectedEdit.zooms);
  const broll = placeBroll(
    mainTrack,
    redirectedEdit,
    brollAssets,
    shoot.shotList,
  );
  const frameCount = Math.max(
    mainTrack.mainFrameCount,
    ...broll.map(getEndFrame),
  );
  const kit = memoize(brand, [], () => createBrandKit(brand));
  const {graphics, textCard} = buildGraphics({
    spans: mainTrack.spans,
    frameCount,
    edit,
    kit,
    memoize,
  });
  const coverFrame =
    edit.coverAnchor && resolveAnchor(mainTrack, edit.coverAnchor);
  return {
    ...mainTrack,
    edit,
    sentences,
    words,
    zooms,
    broll,
    brollAssets,
    textCard,
    frameCount,
    coverFrame: clamp(coverFrame ?? DEFAULT_COVER_FRAME, 0, frameCount - 1),
    exportDisabledReason: getExportDisabledReason(frameCount, words),
    timeline:
      frameCount === 0
        ? null
        : serializeTimeline({
            frameCount,
            clips: mainTrack.clips,
            zooms,
            broll,
            graphics,
            backgroundColor: kit.palette.background,
          }),
  };
};

export const buildTimeline = inputs => composeEdit(inputs).timeline;
