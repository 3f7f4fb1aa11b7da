import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

// Room for the proxies of a shoot with the maximum of 60 minutes of footage.
const MAX_SIZE_BYTES = 1024 ** 3;

/** Keeps each account's proxies and transcripts as files, within one size limit for the phone. */
export const createFileCache = maxSizeBytes => {
  // A file's modification time cannot be set, so reads are recorded in memory.
  const lastUseTimes = new Map();

  const getDirectory = () => {
    const directory = new Directory(Paths.cache, 'editing');
    // The system may delete the cache at any time.
    directory.create({idempotent: true});
    return directory;
  };

  const openFile = (userId, name) => {
    const file = new File(getDirectory(), `${userId}_${name}`);
    lastUseTimes.set(file.name, Date.now());
    return file;
  };

  /** Deletes the least recently used files until the rest fit. `keptFile` always stays. */
  const evictFiles = keptFile => {
    const entries = getDirectory()
      .list()
      .filter(file => file.name !== keptFile.name)
      .map(file => ({
        file,
        lastUseTime: lastUseTimes.get(file.name) ?? file.lastModified,
      }))
      .sort((first, second) => second.lastUseTime - first.lastUseTime);
    let sizeBytes = keptFile.size;
    for (const {file} of entries) {
      sizeBytes += file.size;
      if (sizeBytes > maxSizeBytes) {
        file.delete();
      }
    }
  };

  return {
    readText: async (userId, name) => {
      const file = openFile(userId, name);
      return file.exists ? file.text() : null;
    },

    writeText: async (userId, name, text) => {
      const file = openFile(userId, name);
      file.write(text);
      evictFiles(file);
    },

    /** Resolves with the local URI of `name`, and downloads it from `url` only if it is missing. */
    downloadFile: async (userId, name, url) => {
      const file = openFile(userId, name);
      if (!file.exists) {
        // On Android, an interrupted download leaves a truncated file at its destination.
        const partialFile = openFile(userId, `${randomUUID()}.partial`);
        await File.downloadFileAsync(url, partialFile);
        await partialFile.move(file, {overwrite: true});
        evictFiles(file);
      }
      return file.uri;
    },

    clearAccount: async userId =>
      getDirectory()
        .list()
        .filter(file => file.name.startsWith(`${userId}_`))
        .forEach(file => file.delete()),
  };
};

export const fileCache = createFileCache(MAX_SIZE_BYTES);
