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

  const openPicker = async request => {
    setIsImporting(true);
    try {
      // An open sheet stays until the picker returns: iOS cannot present from one that is closing.
      const files = await photoLibrary.pickFiles(request);
      setProblem(null);
      const rejections = files.length ? await request.importFiles(files) : [];
      if (rejections.length > 0) {
        setProblem({type: 'rejected', request, rejections});
      }
    } catch {
      setProblem({type: 'pickerFailed', request});
    } finally {
      setIsImporting(false);
    }
  };

  /** `request` is {mediaTypes, selectionLimit, importFiles}. */
  const requestFiles = async request => {
    const access = await photoLibrary.requestAccess();
    if (access === 'all') {
      await openPicker(request);
    } else {
      setProblem({type: access === 'none' ? 'denied' : 'limited', request});
    }
  };

  const importSheet = problem && (
    <Import
      problem={problem}
      onPick={() => openPicker(problem.request)}
      onClose={() => setProblem(null)}
    />
  );
  return {requestFiles, isImporting, importSheet};
};
