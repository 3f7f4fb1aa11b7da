import {File, FileMode} from 'expo-file-system';

/** Reads at most `sizeBytes` from `offsetBytes`. File.slice() would load the whole file. */
export const readFileRange = (uri, offsetBytes, sizeBytes) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offsetBytes;
    return handle.readBytes(sizeBytes);
  } finally {
    handle.close();
  }
};
