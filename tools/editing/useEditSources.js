import {useEffect, useMemo, useSyncExternalStore} from 'react';

import {useRemoteEdit} from '../api/edits';
import {useTranscript} from '../api/transcripts';
import {useShoot} from '../shoots/useShoot';
import {useEditStore} from './EditsContext';
import {listUntranscribedAssets, reconcileShoot} from './footageStatus';

const useEditRecord = shootId => {
  const store = useEditStore();
  const query = useRemoteEdit(shootId);
  const record = useSyncExternalStore(store.subscribe, () =>
    store.getRecord(shootId),
  );

  useEffect(() => {
    if (query.data) {
      store.receiveRemoteCopy(shootId, query.data);
    }
  }, [store, shootId, query.data]);

  return {record, query};
};

/**
 * Loads a shoot, its transcript and its edit record. Each is undefined until it is
 * available, and `query` stands for the requests of the missing ones.
 */
export const useEditSources = shootId => {
  const {shoot: loadedShoot, query: shootQuery} = useShoot(shootId);
  const {transcript, query: transcriptQuery} = useTranscript(shootId);
  const {record, query: editQuery} = useEditRecord(shootId);
  const hasShoot = Boolean(loadedShoot) && !loadedShoot.isPartial;
  const shoot = useMemo(
    () => (hasShoot ? reconcileShoot(loadedShoot, transcript) : undefined),
    [hasShoot, loadedShoot, transcript],
  );

  // Without Socket.IO, only the polled shoot reports a new take.
  const untranscribedCount = hasShoot
    ? listUntranscribedAssets(loadedShoot, transcript).length
    : 0;
  const refetchTranscript = transcriptQuery.refetch;
  useEffect(() => {
    if (untranscribedCount > 0) {
      refetchTranscript();
    }
  }, [untranscribedCount, refetchTranscript]);

  const missingQueries = [
    !shoot && shootQuery,
    !transcript && transcriptQuery,
    !record && editQuery,
  ].filter(Boolean);
  const query = {
    error: missingQueries.find(({error}) => error)?.error,
    isFetching: missingQueries.some(({isFetching}) => isFetching),
    refetch: () => missingQueries.forEach(({refetch}) => refetch()),
  };

  return {shoot, transcript, record, query};
};
