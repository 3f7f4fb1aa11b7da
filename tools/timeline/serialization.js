// Converts placed footage to the Timeline that server/takelark/media/timeline.py defines.
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {
  compareStartFrames,
  createRange,
  findRangeAt,
  getEndFrame,
  hasFrames,
  hasOverlap,
  isPhoto,
} from './frames';
import {getClipRect, getFootageRect} from './framing';

const SCHEMA_VERSION = 1;
const ZOOM_EASE_FRAME_COUNT = 9;
// The renderer accepts eight b-roll entries on one frame, and one of them may be opaque.
const MAX_OVERLAY_COUNT = 7;
// A speaker's face is above the middle of a filled frame.
const FACE_Y = 760;

const serializeFootage = ({asset, sourceStartFrame, frameCount}, rect) => ({
  assetId: asset.id,
  sourceStartFrame: isPhoto(asset) ? 0 : sourceStartFrame,
  frameCount,
  rect,
  colorLayers: asset.look?.colorLayers ?? [],
});

const serializeClip = clip => ({
  ...serializeFootage(clip, getClipRect(clip)),
  audioStartOffsetMs: clip.audioStartOffsetMs,
  audioEndOffsetMs: clip.audioEndOffsetMs,
});

/** An automatic zoom has no easing, because it must change the picture exactly at a cut. */
const serializeZoom = ({startFrame, frameCount, scale, isAuto}, clips) => ({
  startFrame,
  frameCount,
  scale,
  easeFrameCount: isAuto
    ? 0
    : Math.min(ZOOM_EASE_FRAME_COUNT, Math.floor(frameCount / 2)),
  originX: FRAME_WIDTH / 2,
  originY:
    findRangeAt(clips, startFrame).framing.mode === 'fill'
      ? FACE_Y
      : FRAME_HEIGHT / 2,
});

const subtractRange = (placement, range) =>
  hasOverlap(placement, range)
    ? [
        createRange(placement.startFrame, range.startFrame),
        createRange(getEndFrame(range), getEndFrame(placement)),
      ]
        .filter(hasFrames)
        .map(part => ({
          ...placement,
          ...part,
          sourceStartFrame:
            placement.sourceStartFrame + part.startFrame - placement.startFrame,
        }))
    : [placement];

/** Drops the frames of each placement that a later one covers. */
const removeCoveredFrames = placements =>
  placements
    .reduce(
      (visible, placement) => [
        ...visible.flatMap(part => subtractRange(part, placement)),
        placement,
      ],
      [],
    )
    .sort(compareStartFrames);

const isTransparent = ({asset}) => isPhoto(asset) && asset.hasAlpha;

/** Leaves out each placement that would start on top of MAX_OVERLAY_COUNT others. */
const limitOverlays = placements =>
  placements.reduce(
    (visible, placement) =>
      visible.filter(other => hasOverlap(other, placement)).length <
      MAX_OVERLAY_COUNT
        ? [...visible, placement]
        : visible,
    [],
  );

/** Opaque entries never overlap, so one decoder can play them. Transparent photos lie on top. */
const serializeBroll = (placements, backgroundColor) =>
  [
    ...removeCoveredFrames(
      placements.filter(placement => !isTransparent(placement)),
    ),
    ...limitOverlays(placements.filter(isTransparent)),
  ].map(placement => ({
    ...serializeFootage(
      placement,
      getFootageRect(placement.asset, placement.scale),
    ),
    startFrame: placement.startFrame,
    backgroundColor: isTransparent(placement) ? null : backgroundColor,
  }));

export const serializeTimeline = ({
  frameCount,
  clips,
  zooms,
  broll,
  graphics,
  backgroundColor,
}) => ({
  schemaVersion: SCHEMA_VERSION,
  frameCount,
  backgroundColor,
  clips: clips.map(serializeClip),
  zooms: zooms.map(zoom => serializeZoom(zoom, clips)),
  broll: serializeBroll(broll, backgroundColor),
  graphics,
});
