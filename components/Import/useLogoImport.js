import {getErrorMessage} from '../../tools/api/errors';
import {useServices} from '../../tools/ServicesContext';
import {useApi} from '../../tools/SessionContext';
import {getFileError} from '../../tools/uploads/limits';
import {uploadLogo} from '../../tools/uploads/uploadLogo';
import {useLibraryPicker} from './useLibraryPicker';

/** Calls `onImported` with {assetId, url, width, height, hasAlpha, fileName}. Render `importSheet`. */
export const useLogoImport = ({onImported}) => {
  const api = useApi();
  const {photoLibrary, uploadFiles} = useServices();
  const {requestFiles, isImporting, importSheet} = useLibraryPicker();

  const importFiles = async ([pickedFile]) => {
    const {fileName} = pickedFile;
    const message = getFileError(pickedFile);
    if (message) {
      return [{fileName, message}];
    }
    try {
      const file = await photoLibrary.convertFile(pickedFile);
      onImported(await uploadLogo({api, uploadFiles, file}));
      return [];
    } catch (error) {
      return [{fileName, message: getErrorMessage(error)}];
    }
  };

  const startImport = () =>
    requestFiles({mediaTypes: ['images'], selectionLimit: 1, importFiles});

  return {startImport, isImporting, importSheet};
};
