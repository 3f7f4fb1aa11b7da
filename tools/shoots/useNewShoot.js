import {useQueryClient} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {getShootKey, getShootListKey} from '../api/shoots';
import {useShootChanges} from './ShootChangesContext';
import {createDraftShoot, DEFAULT_PACE_WPM} from './shootModel';

/** Returns a function that starts a draft and returns its id. A draft is sent only after its first change. */
export const useNewShoot = () => {
  const queryClient = useQueryClient();
  const {store} = useShootChanges();

  const getLastPaceWpm = () => {
    const unsentPaces = store
      .listRecords()
      .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt))
      .flatMap(record => record.operations)
      .flatMap(operation => operation.body?.paceWpm ?? []);
    const list = queryClient.getQueryData(getShootListKey('all'));
    return (
      unsentPaces.at(-1) ?? list?.pages[0].defaultPaceWpm ?? DEFAULT_PACE_WPM
    );
  };

  return fields => {
    const shootId = randomUUID();
    queryClient.setQueryData(
      getShootKey(shootId),
      createDraftShoot(shootId, {paceWpm: getLastPaceWpm(), ...fields}),
    );
    return shootId;
  };
};
