import {createAudioPlayer} from 'expo-audio';

import {audioMeter} from '../tools/device/audioMeter';

jest.mock('expo-audio', () => ({createAudioPlayer: jest.fn()}));

/** Measures a take whose playback delivers `sampleBuffers` and then ends. */
const measureTake = async sampleBuffers => {
  const listeners = {};
  const player = {
    addListener: (name, listener) =>
      Object.assign(listeners, {[name]: listener}),
    setPlaybackRate: jest.fn(),
    setAudioSamplingEnabled: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    play: () => {
      sampleBuffers.forEach(frames =>
        listeners.audioSampleUpdate({channels: [{frames}]}),
      );
      listeners.playbackStatusUpdate({didJustFinish: true});
    },
  };
  createAudioPlayer.mockReturnValue(player);
  const peakDb = await audioMeter.measurePeak(
    'file:///take.mp4',
    new AbortController().signal,
  );
  return {peakDb, player};
};

test('an audible sample gives its level', async () => {
  expect((await measureTake([[0, -0.5]])).peakDb).toBeCloseTo(-6.02);
});

test('digital silence gives the floor level', async () => {
  expect((await measureTake([[0, 0]])).peakDb).toBe(-100);
});

test('no samples give null', async () => {
  expect((await measureTake([])).peakDb).toBeNull();
});

test('a faint level is left to the server', async () => {
  expect((await measureTake([[0.001]])).peakDb).toBeNull();
});

test('the player is released afterwards', async () => {
  expect((await measureTake([[0.5]])).player.release).toHaveBeenCalled();
});
