import {FRAME_RATE} from '../../constants/video';
import {findRangeAt, getEndFrame} from '../timeline/frames';
import {getSourceFrame} from './segments';

// expo-video has no event for a finished seek, so each seek is given this long.
const SEEK_DURATION_MS = 80;
// A seek aims inside the frame, because its exact start can round down to the previous one.
const SEEK_OFFSET_FRAMES = 0.1;
// While scrubbing, iOS ignores a seek to the time of its previous scrubbing seek, even if it has
// played since. Each seek therefore aims at one of many slightly different times in the frame.
const SEEK_VARIATION = {count: 1000, stepFrames: 0.0001};
// A cut is made this much early, because a player takes a moment to fall silent.
const CUT_LEAD_FRAMES = 0.5;
const START_TIMEOUT_MS = 1000;

const createSlot = () => ({
  segment: null,
  player: null,
  isLoaded: false,
  sourceFrame: null,
  seekTimeMs: 0,
  seekCount: 0,
});

const isSettled = (slot, nowMs) =>
  slot.isLoaded &&
  nowMs - slot.seekTimeMs >= SEEK_DURATION_MS &&
  slot.player.status !== 'loading';

const hasAsset = (slot, segment) => slot.segment?.assetId === segment.assetId;

const isCued = (slot, segment, frame) =>
  hasAsset(slot, segment) &&
  slot.sourceFrame === getSourceFrame(segment, frame);

/** Takes the slot one step towards showing `frame`: a player for the asset, loading, then the seek. */
const cueSlot = (slot, segment, frame, nowMs) => {
  if (!hasAsset(slot, segment)) {
    Object.assign(slot, createSlot());
  }
  slot.segment = segment;
  slot.isLoaded ||= slot.player?.status === 'readyToPlay';
  if (slot.isLoaded && !isCued(slot, segment, frame)) {
    slot.sourceFrame = getSourceFrame(segment, frame);
    slot.seekTimeMs = nowMs;
    slot.seekCount += 1;
    const variation =
      (slot.seekCount % SEEK_VARIATION.count) * SEEK_VARIATION.stepFrames;
    slot.player.currentTime =
      (slot.sourceFrame + SEEK_OFFSET_FRAMES + variation) / FRAME_RATE;
  }
};

/**
 * Plays video segments, which are sorted and do not overlap, on two players. While the active
 * slot plays, the other waits on the next segment's first frame, so a cut only swaps them.
 */
export const createVideoTrack = onChange => {
  const slots = [createSlot(), createSlot()];
  let [activeSlot, idleSlot] = slots;
  let segments = [];
  // The slot whose player is playing, and when it was started.
  let runningSlot = null;
  let startTimeMs = 0;

  const stopPlayer = () => {
    if (runningSlot) {
      runningSlot.player.pause();
      // It stops a little late, so its position is unknown until the next seek.
      runningSlot.sourceFrame = null;
      runningSlot = null;
    }
  };

  const isInIdleSlot = segment =>
    idleSlot.isLoaded &&
    idleSlot.segment === segment &&
    activeSlot.segment !== segment;

  const findNextSegment = frame =>
    segments.find(segment => segment.startFrame > frame);

  return {
    getSegment: slotIndex => slots[slotIndex].segment,

    isSlotVisible: (slotIndex, frame) => {
      const segment = findRangeAt(segments, frame);
      // While the clock waits at a cut, the slot that has just finished keeps showing.
      const slot = isInIdleSlot(segment) ? idleSlot : activeSlot;
      return (
        slot === slots[slotIndex] &&
        slot.isLoaded &&
        Boolean(segment) &&
        hasAsset(slot, segment)
      );
    },

    setSegments: newSegments => {
      segments = newSegments;
      onChange();
    },

    /** The view owns the player of a slot's asset. Returns the function that detaches it. */
    attachPlayer: (slotIndex, player) => {
      const slot = slots[slotIndex];
      slot.player = player;
      onChange();
      return () => {
        Object.assign(slot, createSlot(), {segment: slot.segment});
        if (runningSlot === slot) {
          runningSlot = null;
        }
      };
    },

    /** Returns the first frame after `frame` on which a segment starts or ends. */
    getNextBoundary: frame => {
      const segment = findRangeAt(segments, frame);
      return segment
        ? getEndFrame(segment)
        : (findNextSegment(frame)?.startFrame ?? Infinity);
    },

    /** Returns the playing player's position in output frames, or null when it cannot give one. */
    readPosition: () => {
      if (!runningSlot) {
        return null;
      }
      const {player, segment} = runningSlot;
      const sourcePosition = player.currentTime * FRAME_RATE + CUT_LEAD_FRAMES;
      const hasSourceEnded = sourcePosition >= player.duration * FRAME_RATE;
      return hasSourceEnded
        ? null
        : segment.startFrame + sourcePosition - segment.sourceStartFrame;
    },

    /** True when the system paused the player, for a call or for unplugged headphones. */
    isInterrupted: nowMs =>
      runningSlot !== null &&
      nowMs - startTimeMs > START_TIMEOUT_MS &&
      !runningSlot.player.playing &&
      runningSlot.player.status === 'readyToPlay',

    /** Records that the playing player has reached `frame` by itself. */
    advanceTo: frame => {
      if (runningSlot) {
        runningSlot.sourceFrame = getSourceFrame(runningSlot.segment, frame);
      }
    },

    /** Works towards showing `frame`, and returns whether it shows. */
    prepareFrame: (frame, nowMs) => {
      const segment = findRangeAt(segments, frame);
      if (!segment) {
        return true;
      }
      if (runningSlot && isCued(activeSlot, segment, frame)) {
        activeSlot.segment = segment;
        return true;
      }
      stopPlayer();
      const shouldSwap =
        !hasAsset(activeSlot, segment) || isInIdleSlot(segment);
      const slot = shouldSwap ? idleSlot : activeSlot;
      cueSlot(slot, segment, frame, nowMs);
      if (shouldSwap && slot.isLoaded) {
        [activeSlot, idleSlot] = [idleSlot, activeSlot];
      }
      return isSettled(slot, nowMs);
    },

    preloadNextSegment: (frame, nowMs) => {
      const segment = findNextSegment(frame);
      if (segment) {
        cueSlot(idleSlot, segment, segment.startFrame, nowMs);
      }
    },

    /** Plays from `frame`, which has been prepared. */
    startPlayer: (frame, nowMs) => {
      const segment = findRangeAt(segments, frame);
      if (!segment || segment.isHeld) {
        stopPlayer();
      } else if (!runningSlot) {
        activeSlot.player.play();
        runningSlot = activeSlot;
        startTimeMs = nowMs;
      }
    },

    stopPlayer,

    /** True while a seek is in progress. Loading needs no polling, because the view reports it. */
    isSeeking: nowMs =>
      slots.some(
        slot => slot.isLoaded && nowMs - slot.seekTimeMs < SEEK_DURATION_MS,
      ),
  };
};
