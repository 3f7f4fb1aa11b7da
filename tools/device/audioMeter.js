import {createAudioPlayer} from 'expo-audio';

import {convertAmplitudeToDb, isSilentPeak} from '../recording/audioLevel';

const TIMEOUT_MS = 30_000;
const PLAYBACK_RATE = 2;
// A muted player may deliver only zeros, which would read as a silent take.
const SAMPLING_VOLUME = 0.05;

/**
 * expo-audio samples only during playback, and coarsely, so it can tell sound from
 * digital silence and no finer level. Resolves with the first audible level in dBFS,
 * with the floor when the whole take is digital silence, and otherwise with null.
 */
const measurePeak = async (uri, signal) => {
  // Without this option, the end of playback deactivates the session that the video player uses.
  const player = createAudioPlayer(uri, {keepAudioSessionActive: true});
  let timer;
  try {
    return await new Promise(resolve => {
      let peakAmplitude = null;
      timer = setTimeout(resolve, TIMEOUT_MS, null);
      signal.addEventListener('abort', () => resolve(null));
      player.addListener('audioSampleUpdate', ({channels}) => {
        for (const sample of channels.flatMap(channel => channel.frames)) {
          peakAmplitude = Math.max(peakAmplitude ?? 0, Math.abs(sample));
        }
        const peakDb = convertAmplitudeToDb(peakAmplitude ?? 0);
        if (!isSilentPeak(peakDb)) {
          resolve(peakDb);
        }
      });
      player.addListener('playbackStatusUpdate', ({didJustFinish}) => {
        if (didJustFinish) {
          resolve(peakAmplitude === 0 ? convertAmplitudeToDb(0) : null);
        }
      });
      player.volume = SAMPLING_VOLUME;
      player.setPlaybackRate(PLAYBACK_RATE);
      player.setAudioSamplingEnabled(true);
      player.play();
    });
  } finally {
    clearTimeout(timer);
    player.remove();
    player.release();
  }
};

export const audioMeter = {measurePeak};
