const STORE_NAME = 'files';

const openDatabase = () =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open('uploads');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const runTransaction = async createRequest => {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
    database.close();
  });
};

const readBlob = async blobUrl => (await fetch(blobUrl)).blob();

const loadFirstFrame = uri =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.requestVideoFrameCallback(() => resolve(video));
    video.onerror = () => reject(new Error(video.error.message));
    video.preload = 'auto';
    video.src = uri;
  });

/** Takes blob: URLs, and keeps the bytes in IndexedDB so that they survive a reload. */
export const uploadFiles = {
  getFileSize: async uri => (await readBlob(uri)).size,

  storeFile: async (uri, name) => {
    const blob = await readBlob(uri);
    await runTransaction(store => store.put(blob, name));
    return URL.createObjectURL(blob);
  },

  getFileUri: async name => {
    const blob = await runTransaction(store => store.get(name));
    return blob ? URL.createObjectURL(blob) : null;
  },

  deleteFile: name => runTransaction(store => store.delete(name)),

  createThumbnail: async videoUri => {
    const video = await loadFirstFrame(videoUri);
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d').drawImage(video, 0, 0);
    return URL.createObjectURL(
      await canvas.convertToBlob({type: 'image/jpeg'}),
    );
  },

  sendPart: async ({uri, url, offsetBytes, sizeBytes, signal, onProgress}) => {
    const blob = await readBlob(uri);
    signal.throwIfAborted();
    // XMLHttpRequest, because fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.upload.onprogress = event => onProgress(event.loaded);
      request.onload = () => resolve(request.status);
      request.onerror = () => reject(new Error('The part upload failed'));
      request.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => request.abort());
      request.open('PUT', url);
      request.send(blob.slice(offsetBytes, offsetBytes + sizeBytes));
    });
  },
};
