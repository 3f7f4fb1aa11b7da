import {FRAME_HEIGHT, FRAME_RATE, FRAME_WIDTH} from '../../constants/video';
import {formatDuration} from '../format';
import {convertFramesToMs} from '../timeline/frames';

/** Formats a frame count as m:ss. */
export const formatFrames = frameCount =>
  formatDuration(convertFramesToMs(frameCount));

/** Formats a frame count as "2.5 s". */
export const formatSeconds = frameCount =>
  `${(frameCount / FRAME_RATE).toFixed(1)} s`;

/** Speech that was not recognised has no text. */
export const getWordText = word => word.text || '[…]';

export const getSentenceText = sentence =>
  sentence.words.map(getWordText).join(' ');

export const FRAME_SIZE_LABEL = `${FRAME_WIDTH} × ${FRAME_HEIGHT}`;

export const formatPercent = ratio => `${Math.round(ratio * 100)}%`;

export const formatFileSize = sizeBytes => {
  const sizeMegabytes = Math.max(sizeBytes / 1e6, 0.1);
  return `${sizeMegabytes.toFixed(sizeMegabytes < 10 ? 1 : 0)} MB`;
};

// 60 characters of up to 4 bytes fit the 255-byte limit of a file name.
const MAX_FILE_STEM_LENGTH = 60;

/** Keeps only letters, digits and hyphens, which are safe in a path and a file URI. */
export const getVideoFileName = title => {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? ['Video'];
  return `${[...words.join(' ')].slice(0, MAX_FILE_STEM_LENGTH).join('').trim()}.mp4`;
};
