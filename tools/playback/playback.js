import {FRAME_RATE} from '../../constants/video';
import {clamp} from '../timeline/frames';
import {remapFrame} from './segments';
import {createVideoTrack} from './videoTrack';

/**
 * The preview's clock, as a store outside React. It follows the main player while one plays,
 * runs on elapsed time through photos and held frames, and waits for footage that is not ready.
 */
export const createPlayback = () => {
  const listeners = new Set();
  let state = {frame: 0, isPlaying: false, isScrubbing: false};
  let timeline = null;
  // In frames, with a fraction. It is ahead of `state.frame` while footage is not ready.
  let position = 0;
  // Null while the clock is not running.
  let previousTickMs = null;
  let tickRequest = null;

  const requestTick = () => {
    tickRequest ??= requestAnimationFrame(runTick);
  };

  const mainTrack = createVideoTrack(requestTick);
  const brollTrack = createVideoTrack(requestTick);
  const tracks = [mainTrack, brollTrack];

  const getLastFrame = () => Math.max(0, (timeline?.frameCount ?? 0) - 1);

  const setState = changes => {
    state = {...state, ...changes};
    listeners.forEach(listener => listener(state));
  };

  const stopClock = () => {
    previousTickMs = null;
    tracks.forEach(track => track.stopPlayer());
  };

  const seek = frame => {
    position = clamp(Math.round(frame), 0, getLastFrame());
    previousTickMs = null;
    setState({frame: position});
    requestTick();
  };

  /** Plays from the playhead, or from the start when the playhead is at the end. */
  const play = () => {
    state = {...state, isPlaying: timeline !== null, isScrubbing: false};
    seek(state.frame < getLastFrame() ? state.frame : 0);
  };

  const pause = () => {
    stopClock();
    state = {...state, isPlaying: false};
    seek(state.frame);
  };

  const advanceClock = nowMs => {
    const playerPosition = mainTrack.readPosition();
    const elapsedFrames = ((nowMs - previousTickMs) * FRAME_RATE) / 1000;
    // A late tick must not skip the frame on which the next player waits.
    const boundary = Math.min(
      ...tracks.map(track => track.getNextBoundary(state.frame)),
    );
    position = clamp(
      playerPosition ?? position + elapsedFrames,
      position,
      boundary,
    );
    if (Math.floor(position) > getLastFrame()) {
      seek(getLastFrame());
      pause();
    } else if (playerPosition !== null && mainTrack.isInterrupted(nowMs)) {
      pause();
    } else {
      tracks.forEach(track => track.advanceTo(Math.floor(position)));
    }
  };

  const runTick = nowMs => {
    tickRequest = null;
    if (previousTickMs !== null) {
      advanceClock(nowMs);
    }
    const frame = Math.floor(position);
    const isReady = tracks
      .map(track => track.prepareFrame(frame, nowMs))
      .every(Boolean);
    if (isReady && state.isPlaying) {
      previousTickMs = nowMs;
      tracks.forEach(track => track.startPlayer(frame, nowMs));
    } else {
      stopClock();
    }
    if (isReady) {
      tracks.forEach(track => track.preloadNextSegment(frame, nowMs));
    }
    if (
      previousTickMs !== null ||
      tracks.some(track => track.isSeeking(nowMs))
    ) {
      requestTick();
    }
    setState({frame: isReady ? frame : state.frame});
  };

  return {
    mainTrack,
    brollTrack,
    requestTick,
    seek,
    play,
    pause,

    getState: () => state,

    /** `listener` is called with the state on every tick. Returns the function that unsubscribes it. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    togglePlaying: () => (state.isPlaying ? pause() : play()),

    /** Scrubbing pauses, and lets the players favour quick seeks. */
    setScrubbing: isScrubbing => {
      setState({isScrubbing});
      if (isScrubbing) {
        pause();
      }
    },

    /** Keeps the playhead on the same footage when the edit changes. */
    setTimeline: newTimeline => {
      const frame =
        timeline && newTimeline
          ? remapFrame(state.frame, timeline, newTimeline)
          : state.frame;
      timeline = newTimeline;
      state = {...state, isPlaying: state.isPlaying && timeline !== null};
      seek(frame);
    },
  };
};
