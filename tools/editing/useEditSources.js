import {useEffect, useSyncExternalStore} from 'react';

import {useRemoteEdit} from '../api/edits';
import {useTranscript} from '../api/transcripts';
import {useShoot} from '../shoots/useShoot';
import {useEditStore} from './EditsContext';

/**
 * Loads a shoot, its transcript and its edit record. Each is undefined until it is
 * available, and `query` stands for the requests of the missing ones.
 */
export const useEditSources = shootId => {
  const store = useEditStore();
  const {shoot, query: shootQuery} = useShoot(shootId);
  const {transcript, query: transcriptQuery} = useTranscript(shootId);
  const editQuery = useRemoteEdit(shootId);
  const record = useSyncExternalStore(store.subscribe, () =>
    store.getRecord(shootId),
  );

  useEffect(() => {
    if (editQuery.data) {
      store.receiveRemoteCopy(shootId, editQuery.data);
    }
  }, [store, shootId, editQuery.data]);

  const missingQueries = [
    !shoot && shootQuery,
    !transcript && transcriptQuery,
    !record && editQuery,
  ].filter(Boolean);
  const query = {
    error: missingQueries.find(({error}) => error)?.error,
    refetch: () => missingQueries.forEach(({refetch}) => refetch()),
  };

  return {shoot, transcript, record, query};
};
