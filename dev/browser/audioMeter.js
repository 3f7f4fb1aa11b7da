import {convertAmplitudeToDb} from '../../tools/recording/audioLevel';

export const audioMeter = {
  measurePeak: async uri => {
    const bytes = await (await fetch(uri)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 48000).decodeAudioData(
      bytes,
    );
    return convertAmplitudeToDb(
      audio
        .getChannelData(0)
        .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    );
  },
};
