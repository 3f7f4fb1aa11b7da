import {useMutation, useQuery} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';

import {CREDITS_KEY} from '../api/credits';
import {refetchIdeas} from '../api/ideas';
import {refetchShoot} from '../api/shoots';
import {
  createWritingJob,
  fetchLatestWritingJob,
  isJobUnfinished,
} from '../api/writing';
import {usePaidAction} from '../billing/usePaidAction';
import {useApi} from '../SessionContext';
import {useShootChanges} from '../shoots/ShootChangesContext';

// Socket.IO events normally arrive first. Polling covers a lost connection.
const POLL_INTERVAL_MS = 2000;

const useLatestJob = (kind, shootId) => {
  const api = useApi();
  return useQuery({
    queryKey: ['writing', kind, shootId],
    queryFn: async ({client, queryKey}) => {
      const job = await fetchLatestWritingJob(api, kind, shootId);
      const cachedJob = client.getQueryData(queryKey);
      const hasChanged =
        job?.id !== cachedJob?.id || job?.state !== cachedJob?.state;
      // The result loads first, so that it replaces the progress state without a gap.
      if (hasChanged && !isJobUnfinished(job)) {
        client.invalidateQueries({queryKey: CREDITS_KEY});
        await (shootId ? refetchShoot(client, shootId) : refetchIdeas(client));
      }
      return job;
    },
    refetchInterval: ({state}) =>
      isJobUnfinished(state.data) && POLL_INTERVAL_MS,
  });
};

/**
 * Follows the latest job of `kind` ('ideas', 'script' or 'rewrite'), also after a restart.
 * `request` is the mutation that pays for a new one; its variables are the request body.
 */
export const useWritingJob = (kind, shootId) => {
  const api = useApi();
  const {flushShoot} = useShootChanges();
  const {appendCost, runPaidAction} = usePaidAction(kind);
  const {data: job, isLoading, refetch} = useLatestJob(kind, shootId);
  // A retry after a timeout repeats the id, so it cannot be charged twice.
  const [jobId, setJobId] = useState(randomUUID);

  const request = useMutation({
    mutationFn: async body => {
      if (shootId) {
        await flushShoot(shootId);
      }
      return runPaidAction(() =>
        createWritingJob(api, kind, shootId, {...body, id: jobId}),
      );
    },
    onSuccess: () => {
      setJobId(randomUUID());
      return refetch();
    },
    onError: () => {
      refetch();
    },
  });

  // The job exists, so only the response was lost and there is nothing to retry.
  const isResponseLost = request.isError && job?.id === jobId;
  const {reset: resetRequest} = request;
  useEffect(() => {
    if (isResponseLost) {
      resetRequest();
      setJobId(randomUUID());
    }
  }, [isResponseLost, resetRequest]);

  return {
    job,
    request,
    appendCost,
    isLoading,
    isWriting: request.isPending || isJobUnfinished(job),
    hasRequestedJobFailed:
      job?.state === 'failed' && job.id === request.data?.id,
  };
};
