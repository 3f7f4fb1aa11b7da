import {
  replaceEqualDeep,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';

import {findListedShoot, getShootQueryOptions} from '../api/shoots';
import {useApi} from '../SessionContext';
import {useUploads} from '../uploads/UploadsContext';
import {mergeShoot} from './mergeShoot';
import {useRecords} from './recordStore';
import {useShootChanges} from './ShootChangesContext';
import {createDraftShoot} from './shootModel';

/** The shoot's list item stands in until it loads, so that a poor connection delays no take. */
const useShootQuery = shootId => {
  const queryClient = useQueryClient();
  return useQuery({
    ...getShootQueryOptions(useApi(), shootId),
    initialData: () => findListedShoot(queryClient, shootId),
    initialDataUpdatedAt: 0,
  });
};

/**
 * Returns the shoot with unsent changes and queued uploads applied, and its TanStack `query`.
 * `shoot` is undefined until it has loaded. Its unchanged parts keep their identity.
 */
export const useShoot = shootId => {
  const query = useShootQuery(shootId);
  const changes = useRecords(useShootChanges().store, records =>
    records.find(record => record.id === shootId),
  );
  const uploads = useRecords(useUploads().store, records =>
    records.filter(upload => upload.request.shootId === shootId),
  );
  const shootRef = useRef(undefined);

  const shoot = useMemo(() => {
    const base =
      query.data ?? (changes?.isNew ? createDraftShoot(shootId) : undefined);
    const merged = base && mergeShoot(base, changes?.operations ?? [], uploads);
    shootRef.current = replaceEqualDeep(shootRef.current, merged);
    return shootRef.current;
  }, [shootId, query.data, changes, uploads]);

  const isLoadingFootage = shoot?.isPartial && !query.isFetched;
  return {shoot: isLoadingFootage ? undefined : shoot, query};
};
