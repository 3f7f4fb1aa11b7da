import {useEffect, useState} from 'react';

import {getRecordingLimits} from '../../tools/recording/limits';
import {useServices} from '../../tools/ServicesContext';
import {useAppStateChange} from '../../tools/useAppStateChange';

const addLimits = async (camera, permissions) => ({
  ...permissions,
  limits: getRecordingLimits(await camera.getAvailableBytes()),
});

/** Returns {hasCamera, hasMicrophone, limits}, or null while the system's prompts are open. */
export const useCameraAccess = () => {
  const {camera} = useServices();
  const [access, setAccess] = useState(null);

  useEffect(() => {
    camera
      .requestPermissions()
      .then(permissions => addLimits(camera, permissions))
      .then(setAccess);
  }, [camera]);

  // The owner may be back from Settings with access granted or storage freed.
  useAppStateChange(async isActive => {
    if (isActive && access) {
      setAccess(await addLimits(camera, await camera.getPermissions()));
    }
  });

  return access;
};
