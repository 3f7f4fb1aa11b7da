import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';
import {getThumbnailAsync} from 'expo-video-thumbnails';

import {readFileRange} from './readFileRange';

const THUMBNAIL_QUALITY = 0.6;

// The system may empty the cache directory, but never the document directory.
const getUploadDirectory = () => new Directory(Paths.document, 'uploads');
const getStoredFile = name => new File(getUploadDirectory(), name);

const deleteExistingFile = file => {
  if (file.exists) {
    file.delete();
  }
};

/** Keeps files until they are uploaded. Callers store names, because an app update changes the URIs on iOS. */
export const uploadFiles = {
  getFileSize: async uri => new File(uri).size,

  /** Moves the file at `uri`, and resolves with its new URI. */
  storeFile: async (uri, name) => {
    getUploadDirectory().create({idempotent: true});
    const storedFile = getStoredFile(name);
    await new File(uri).move(storedFile);
    return storedFile.uri;
  },

  /** Resolves with null when no file has `name`. */
  getFileUri: async name => {
    const file = getStoredFile(name);
    return file.exists ? file.uri : null;
  },

  deleteFile: async name => deleteExistingFile(getStoredFile(name)),

  // expo-video would need a player, which on iOS can silence the camera's microphone.
  createThumbnail: async videoUri =>
    (await getThumbnailAsync(videoUri, {quality: THUMBNAIL_QUALITY})).uri,

  /** PUTs a byte range and resolves with the HTTP status. */
  sendPart: async ({uri, url, offsetBytes, sizeBytes, signal, onProgress}) => {
    // File.upload() has no range option, so the part gets a file of its own.
    const partFile = new File(Paths.cache, `${randomUUID()}.part`);
    try {
      partFile.create();
      partFile.write(readFileRange(uri, offsetBytes, sizeBytes));
      const {status} = await partFile.upload(url, {
        httpMethod: 'PUT',
        headers: {'Content-Type': 'application/octet-stream'},
        signal,
        onProgress: ({bytesSent}) => onProgress(bytesSent),
      });
      return status;
    } finally {
      deleteExistingFile(partFile);
    }
  },
};
