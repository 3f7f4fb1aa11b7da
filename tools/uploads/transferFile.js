import {completeAsset, createAsset} from '../api/assets';

export const STALL_TIMEOUT_MS = 45_000;

const sendPart = async ({uploadFiles, signal, onProgress, ...range}) => {
  const controller = new AbortController();
  const abortPart = () => controller.abort();
  let stallTimer = setTimeout(abortPart, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortPart);
  try {
    const status = await uploadFiles.sendPart({
      ...range,
      signal: controller.signal,
      onProgress: sentBytes => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortPart, STALL_TIMEOUT_MS);
        onProgress(sentBytes);
      },
    });
    if (status < 200 || status >= 300) {
      throw new Error(
        `Part at offsetBytes=${range.offsetBytes} returned status=${status}`,
      );
    }
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortPart);
  }
};

// React Native's AbortSignal has no throwIfAborted method.
const throwIfAborted = (signal, assetId) => {
  if (signal.aborted) {
    throw new Error(`Upload of assetId=${assetId} was aborted`);
  }
};

/** Sends the parts of the file at `uri` that the server lacks, and resolves with the asset. */
export const transferFile = async ({
  api,
  uploadFiles,
  request,
  uri,
  signal,
  onProgress,
  onPartSent,
}) => {
  const {parts, partSizeBytes} = await createAsset(api, request);
  let storedBytes = parts.reduce(
    (total, part) => total - part.sizeBytes,
    request.sizeBytes,
  );
  for (const {partNumber, sizeBytes, url} of parts) {
    throwIfAborted(signal, request.id);
    await sendPart({
      uploadFiles,
      uri,
      url,
      offsetBytes: (partNumber - 1) * partSizeBytes,
      sizeBytes,
      signal,
      onProgress: sentBytes =>
        onProgress?.((storedBytes + sentBytes) / request.sizeBytes),
    });
    storedBytes += sizeBytes;
    onPartSent?.(storedBytes / request.sizeBytes);
  }
  throwIfAborted(signal, request.id);
  return completeAsset(api, request.id);
};
