import {Directory, File, Paths} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';

// An app may read a shared file after the share sheet closes, so the file
// stays in the cache until the next download replaces it.
const downloadVideo = ({url, fileName}) => {
  const directory = new Directory(Paths.cache, 'finished-video');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return File.downloadFileAsync(url, new File(directory, fileName));
};

/** A `video` is {url, fileName}. */
export const videoSaver = {
  /** Resolves with whether the app may add to the photo library. */
  requestPermission: async () => {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly)).granted;
  },
  saveVideo: async video => {
    const file = await downloadVideo(video);
    await Asset.create(file.uri);
  },
  shareVideo: async video => {
    const file = await downloadVideo(video);
    await shareAsync(file.uri, {mimeType: 'video/mp4', UTI: 'public.mpeg-4'});
  },
};
