const ACCEPTED_TYPES = {images: 'image/*,.heic,.heif', videos: 'video/*'};

const chooseFiles = ({mediaTypes, selectionLimit}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finishSelection = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.type = 'file';
    input.hidden = true;
    input.accept = mediaTypes.map(type => ACCEPTED_TYPES[type]).join(',');
    input.multiple = selectionLimit > 1;
    input.onchange = finishSelection;
    input.oncancel = finishSelection;
    document.body.append(input);
    input.click();
  });

/** Resolves with null for a video that the browser cannot read. */
const readDurationMs = uri =>
  new Promise(resolve => {
    const video = document.createElement('video');
    video.onloadedmetadata = () =>
      resolve(
        Number.isFinite(video.duration)
          ? Math.round(video.duration * 1000)
          : null,
      );
    video.onerror = () => resolve(null);
    video.preload = 'metadata';
    video.src = uri;
  });

const createPickedFile = async file => {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    mime: file.type || 'application/octet-stream',
    fileName: file.name,
    sizeBytes: file.size,
    // Like the phone's picker when it does not know the dimensions.
    width: 0,
    height: 0,
    durationMs: isVideo ? await readDurationMs(uri) : null,
  };
};

/**
 * Picks with a file input. To simulate a phone's refusals, set
 * `devServices.photoLibrary.access` to 'limited' or 'none', or `shouldReject` to true.
 */
export const photoLibrary = {
  access: 'all',
  shouldReject: false,

  requestAccess: async () => photoLibrary.access,

  pickFiles: async options => {
    if (photoLibrary.shouldReject) {
      throw new Error('The picker failed because shouldReject=true');
    }
    const files = await chooseFiles(options);
    return Promise.all(files.map(createPickedFile));
  },

  // Chromium has no HEIC decoder, so the server converts.
  convertFile: async file => file,
};
