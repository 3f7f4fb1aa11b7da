// Checks content against a connection's `limits`, which the server supplies and enforces.
import {PLATFORMS} from '../../constants/platforms';
import {formatDuration} from '../format';

const HASHTAG_PATTERN = /#[\p{L}\p{N}_]/gu;
const MENTION_PATTERN = /(^|[^\p{L}\p{N}_])@[\p{L}\p{N}_]/gu;
// The first code points that take two, three and four bytes in UTF-8.
const UTF8_THRESHOLDS = [0x80, 0x800, 0x10000];
const MEGABYTE = 1_000_000;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const countUtf8Bytes = text => {
  let byteCount = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0);
    byteCount += 1 + UTF8_THRESHOLDS.filter(start => codePoint >= start).length;
  }
  return byteCount;
};

const measureCaption = (caption, {limits}) =>
  limits.captionUnit === 'utf8' ? countUtf8Bytes(caption) : caption.length;

/** Formats "104 / 2,200" for the connection that has the least room left. */
export const formatCaptionCounter = (caption, connections) => {
  const counters = connections.map(connection => {
    const length = measureCaption(caption, connection);
    const {maxCaptionLength} = connection.limits;
    return {
      remainingLength: maxCaptionLength - length,
      text: `${length.toLocaleString()} / ${maxCaptionLength.toLocaleString()}`,
    };
  });
  counters.sort(
    (first, second) => first.remainingLength - second.remainingLength,
  );
  return counters[0]?.text;
};

export const findCharacterProblem = (text, {platform, limits}) => {
  const characters = [...limits.forbiddenCharacters];
  return characters.some(character => text.includes(character))
    ? `${PLATFORMS[platform].name} doesn't allow ${characters.join(' or ')}.`
    : undefined;
};

export const findCaptionProblem = (caption, connection) => {
  const {name} = PLATFORMS[connection.platform];
  const {maxCaptionLength, maxHashtagCount, maxMentionCount} =
    connection.limits;
  if (measureCaption(caption, connection) > maxCaptionLength) {
    return `This caption is too long for ${name}.`;
  }
  if (countMatches(caption, HASHTAG_PATTERN) > (maxHashtagCount ?? Infinity)) {
    return `${name} allows up to ${maxHashtagCount} hashtags.`;
  }
  if (countMatches(caption, MENTION_PATTERN) > (maxMentionCount ?? Infinity)) {
    return `${name} allows up to ${maxMentionCount} mentions.`;
  }
  return findCharacterProblem(caption, connection);
};

export const findCaptionAdvice = (caption, {platform, limits}) =>
  countMatches(caption, HASHTAG_PATTERN) >
  (limits.advisedHashtagCount ?? Infinity)
    ? `${PLATFORMS[platform].name} may refuse more than ${limits.advisedHashtagCount} hashtags.`
    : undefined;

export const findVideoProblem = (render, {platform, limits}) => {
  const {name} = PLATFORMS[platform];
  if (render.durationMs > limits.maxDurationMs) {
    return `Too long for ${name}, which takes up to ${formatDuration(limits.maxDurationMs)}.`;
  }
  if (render.sizeBytes > limits.maxSizeBytes) {
    return `Too large for ${name}, which takes up to ${limits.maxSizeBytes / MEGABYTE} MB.`;
  }
  const isTooShort =
    render.durationMs < limits.minDurationMs ||
    render.sizeBytes < limits.minSizeBytes;
  return isTooShort ? `Too short for ${name}.` : undefined;
};
