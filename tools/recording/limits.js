export const RECORDING_BITS_PER_SECOND = 10_000_000;

// Just under the server's limit of 20 minutes.
const MAX_TAKE_SECONDS = 20 * 60 - 5;
const LOW_STORAGE_SECONDS = 5 * 60;
const MIN_TAKE_SECONDS = 5;
// Left free for upload parts and the system.
const RESERVED_BYTES = 100_000_000;
const BYTES_PER_SECOND = RECORDING_BITS_PER_SECOND / 8;
// Android takes the size limit as a 32-bit integer.
const MAX_SIZE_BYTES = 2 ** 31 - 1;

/** Limits at which the camera ends a take cleanly, before the disk fills and the file is lost. */
export const getRecordingLimits = availableBytes => {
  const maxSizeBytes = Math.min(
    Math.max(availableBytes - RESERVED_BYTES, 0),
    MAX_SIZE_BYTES,
  );
  const maxDurationSeconds = Math.min(
    Math.floor(maxSizeBytes / BYTES_PER_SECOND),
    MAX_TAKE_SECONDS,
  );
  return {
    maxSizeBytes,
    maxDurationSeconds,
    isStorageLow: maxDurationSeconds < LOW_STORAGE_SECONDS,
    isStorageFull: maxDurationSeconds < MIN_TAKE_SECONDS,
  };
};
