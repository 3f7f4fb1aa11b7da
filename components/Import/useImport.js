import {useServices} from '../../tools/ServicesContext';
import {getCapacityError, getFileError} from '../../tools/uploads/limits';
import {useUploads} from '../../tools/uploads/UploadsContext';
import {useLibraryPicker} from './useLibraryPicker';

// Android's picker throws above MediaStore.getPickImagesMaxLimit().
const SELECTION_LIMIT = 100;
const STORAGE_MESSAGE =
  "This file couldn't be copied. Free some space on your phone and try again.";

/**
 * Imports from the photo library into a shoot. The options, given here or to `startImport`, are
 * {shootId, role, shotIndex, mediaTypes, selectionLimit, onImported(assetIds)}. Without a role,
 * videos become main footage and photos b-roll. Render `importSheet`.
 */
export const useImport = defaultOptions => {
  const {photoLibrary} = useServices();
  const {enqueueUpload, listAssets} = useUploads();
  const {requestFiles, isImporting, importSheet} = useLibraryPicker();

  /** Resolves with {assetId}, or with {fileName, message} for a rejected file. */
  const importFile = async (file, {shootId, shotIndex, ...options}) => {
    const {kind, fileName, durationMs} = file;
    const role = options.role ?? (kind === 'video' ? 'main' : 'broll');
    const message =
      getFileError(file) ??
      getCapacityError([...listAssets(shootId), {role, durationMs}]);
    if (message) {
      return {fileName, message};
    }
    try {
      const {uri, mime} = await photoLibrary.convertFile(file);
      const fields = {shootId, shotIndex, kind, role, fileName, durationMs};
      return {assetId: await enqueueUpload({...fields, uri, mime})};
    } catch {
      return {fileName, message: STORAGE_MESSAGE};
    }
  };

  const importFiles = async (files, options) => {
    const results = [];
    for (const file of files) {
      results.push(await importFile(file, options));
    }
    const assetIds = results.flatMap(result => result.assetId ?? []);
    if (assetIds.length > 0) {
      options.onImported?.(assetIds);
    }
    return results.filter(result => result.message);
  };

  const startImport = overrides => {
    const options = {...defaultOptions, ...overrides};
    return requestFiles({
      mediaTypes: options.mediaTypes ?? ['images', 'videos'],
      selectionLimit: options.selectionLimit ?? SELECTION_LIMIT,
      importFiles: files => importFiles(files, options),
    });
  };

  return {startImport, isImporting, importSheet};
};
