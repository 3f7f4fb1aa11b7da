import {convertMsToFrames} from './frames';
import {groupAttempts} from './sentences';

const getSourceRange = ({words}) => ({
  assetId: words[0].assetId,
  firstFrame: convertMsToFrames(words[0].cutStartMs),
  lastFrame: convertMsToFrames(words[words.length - 1].cutEndMs) - 1,
});

/** Pairs the source range of each cut attempt with that of the attempt that plays instead. */
const listReplacements = sentences =>
  groupAttempts(sentences).flatMap(attempts => {
    const keptAttempt = attempts.find(attempt => !attempt.isDeleted);
    return attempts
      .filter(attempt => keptAttempt && attempt.isDeleted)
      .map(attempt => ({
        from: getSourceRange(attempt),
        to: getSourceRange(keptAttempt),
      }));
  });

const redirectAnchor = (anchor, replacements) => {
  const replacement = replacements.find(
    ({from}) =>
      from.assetId === anchor.assetId &&
      from.firstFrame <= anchor.sourceFrame &&
      anchor.sourceFrame <= from.lastFrame,
  );
  if (!replacement) {
    return anchor;
  }
  const {from, to} = replacement;
  const progress =
    (anchor.sourceFrame - from.firstFrame) /
    Math.max(1, from.lastFrame - from.firstFrame);
  return {
    assetId: to.assetId,
    sourceFrame:
      to.firstFrame + Math.round(progress * (to.lastFrame - to.firstFrame)),
  };
};

/**
 * Moves each anchor in a replaced attempt to the same relative time in the attempt that plays.
 * Automatic zooms stay behind, because they belong to the cuts of their own footage.
 */
export const redirectAnchors = (edit, sentences) => {
  const replacements = listReplacements(sentences);
  return {
    ...edit,
    broll: edit.broll.map(entry => ({
      ...entry,
      anchor: redirectAnchor(entry.anchor, replacements),
    })),
    zooms: edit.zooms.map(zoom =>
      zoom.isAuto
        ? zoom
        : {
            ...zoom,
            firstAnchor: redirectAnchor(zoom.firstAnchor, replacements),
            lastAnchor: redirectAnchor(zoom.lastAnchor, replacements),
          },
    ),
  };
};
