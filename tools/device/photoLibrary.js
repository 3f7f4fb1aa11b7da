import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {HEIC_HEADER_SIZE_BYTES, isOpaqueHeic} from '../uploads/heic';
import {readFileRange} from './readFileRange';

const JPEG_QUALITY = 0.92;
// Decoding takes 4 bytes a pixel, so the server converts larger photos.
const MAX_CONVERTED_PIXEL_COUNT = 25_000_000;

// Android gives an unrecognised item no type and its original URI, which must never be moved.
const KINDS_BY_TYPE = {image: 'photo', video: 'video'};

const createPickedFile = asset => ({
  uri: asset.uri,
  kind: KINDS_BY_TYPE[asset.type],
  mime: asset.mimeType ?? 'application/octet-stream',
  fileName: asset.fileName ?? new File(asset.uri).name,
  sizeBytes: new File(asset.uri).size,
  width: asset.width,
  height: asset.height,
  durationMs: asset.duration ? Math.round(asset.duration) : null,
});

const saveAsJpeg = async uri => {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})
    .finally(() => image.release());
  return result.uri;
};

export const photoLibrary = {
  /** Resolves with 'all', 'limited' or 'none'. */
  requestAccess: async () => {
    const {granted, accessPrivileges} =
      await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) {
      return 'none';
    }
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },

  /** Resolves with the files in the order picked, or none after Cancel. */
  pickFiles: async ({mediaTypes, selectionLimit}) => {
    const {assets} = await ImagePicker.launchImageLibraryAsync({
      mediaTypes,
      selectionLimit,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      // These two options copy the original bytes, which keeps alpha and animation.
      quality: 1,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(createPickedFile);
  },

  /** Resolves with a JPEG for an opaque HEIC photo, and with any other `file` unchanged. */
  convertFile: async file => {
    const isConvertible =
      file.kind === 'photo' &&
      file.width * file.height <= MAX_CONVERTED_PIXEL_COUNT &&
      isOpaqueHeic(readFileRange(file.uri, 0, HEIC_HEADER_SIZE_BYTES));
    if (!isConvertible) {
      return file;
    }
    try {
      const uri = await saveAsJpeg(file.uri);
      return {...file, uri, mime: 'image/jpeg', sizeBytes: new File(uri).size};
    } catch {
      // Android 8 and older have no HEIC decoder. The server converts the original.
      return file;
    }
  },
};
