import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';
import {useEffect, useState} from 'react';

// Keeps the serialisation of a long timeline out of taps and slider drags.
const DEBOUNCE_MS = 300;

export const getTimelineFingerprint = timeline =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(timeline));

/** Returns a hash of `timeline` shortly after each change, and null before the first. */
export const useTimelineFingerprint = timeline => {
  const [fingerprint, setFingerprint] = useState(null);
  const delayMs = fingerprint === null ? 0 : DEBOUNCE_MS;

  useEffect(() => {
    const timer = setTimeout(
      () => getTimelineFingerprint(timeline).then(setFingerprint),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [timeline, delayMs]);

  return fingerprint;
};
