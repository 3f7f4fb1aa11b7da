import {useState} from 'react';

import {useServices} from '../../tools/ServicesContext';
import Import from '../Import';

/**
 * The one path from the photo library: permission, picker, then the request's
 * `importFiles(files)`, which resolves with the files it rejected.
 */
export const useLibraryPicker = () => {
  const {photoLibrary} = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [problem, setProblem] = useState(null);

  /** Resolves with the problem to explain, or null. */
  const runImport = async request => {
    const access = await photoLibrary.requestAccess();
    if (access === 'none') {
      return {type: 'denied'};
    }
    if (access === 'limited' && !request.isLimitAccepted) {
      return {type: 'limited'};
    }
    // An open sheet stays until the picker returns: iOS cannot present from one that is closing.
    const files = await photoLibrary.pickFiles(request);
    setProblem(null);
    const rejections = files.length > 0 ? await request.importFiles(files) : [];
    return rejections.length > 0 ? {type: 'rejected', rejections} : null;
  };

  /** `request` is {mediaTypes, selectionLimit, importFiles}. */
  const requestFiles = async request => {
    setIsImporting(true);
    const newProblem = await runImport(request).catch(() => ({
      type: 'pickerFailed',
    }));
    setProblem(newProblem && {...newProblem, request});
    setIsImporting(false);
  };

  const importSheet = problem && (
    <Import
      problem={problem}
      isPicking={isImporting}
      onPick={() => requestFiles({...problem.request, isLimitAccepted: true})}
      onClose={() => setProblem(null)}
    />
  );
  return {requestFiles, isImporting, importSheet};
};
