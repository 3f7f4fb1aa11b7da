import {replaceEqualDeep, useQuery} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';

import {getShootQueryOptions} from '../api/shoots';
import {useApi} from '../SessionContext';
import {useUploads} from '../uploads/UploadsContext';
import {mergeShoot} from './mergeShoot';
import {useRecords} from './recordStore';
import {useShootChanges} from './ShootChangesContext';
import {createDraftShoot} from './shootModel';

/**
 * Returns the shoot with unsent changes and queued uploads applied, and its TanStack `query`.
 * `shoot` is undefined until it has loaded. Its unchanged parts keep their identity.
 */
export const useShoot = shootId => {
  const query = useQuery(getShootQueryOptions(useApi(), shootId));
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

  return {shoot, query};
};
