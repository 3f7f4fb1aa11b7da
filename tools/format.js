/** Formats a duration as m:ss. */
export const formatDuration = durationMs => {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
};

export const pluralizeNoun = (count, noun) => (count === 1 ? noun : `${noun}s`);

/** Formats "1 credit" or "2 credits". */
export const formatCount = (count, noun) =>
  `${count} ${pluralizeNoun(count, noun)}`;
