import {useNavigation} from '@react-navigation/native';

import {useNewShoot} from '../../tools/shoots/useNewShoot';
import {useImport} from '../Import/useImport';

/** Starts a blank shoot, or a recap from picked photos, and opens its plan. Render `importSheet`. */
export const useShootStarter = () => {
  const navigation = useNavigation();
  const createShoot = useNewShoot();
  const {startImport, isImporting, importSheet} = useImport({
    mediaTypes: ['images'],
  });

  const openPlan = shootId => navigation.navigate('ShootPlan', {shootId});
  const startShoot = () => openPlan(createShoot());
  const startRecap = () => {
    const shootId = createShoot({isRecap: true});
    startImport({shootId, onImported: () => openPlan(shootId)});
  };

  return {startShoot, startRecap, isImporting, importSheet};
};
