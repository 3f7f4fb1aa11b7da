const SILENCE_THRESHOLD_DB = -50;
const MIN_LEVEL_DB = -100;

export const convertAmplitudeToDb = amplitude =>
  Math.max(20 * Math.log10(amplitude), MIN_LEVEL_DB);

/** An unknown peak, null, is never silent. */
export const isSilentPeak = peakDb =>
  typeof peakDb === 'number' && peakDb < SILENCE_THRESHOLD_DB;
