import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {useIsWritingAvailable} from '../api/credits';
import {ApiError} from '../api/errors';
import {
  createWritingJob,
  fetchWritingJob,
  isJobUnfinished,
} from '../api/writing';
import {useApi} from '../SessionContext';

const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 2000;

const waitForJob = async (api, createdJob) => {
  let job = createdJob;
  let delayMs = FIRST_POLL_DELAY_MS;
  while (isJobUnfinished(job)) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
    job = await fetchWritingJob(api, job.id);
  }
  return job;
};

/** `mutateAsync({shootId, platforms})` resolves with a caption for each platform. It is free. */
export const useDraftCaptions = () => {
  const api = useApi();
  const mutation = useMutation({
    mutationFn: async ({shootId, platforms}) => {
      const body = {id: randomUUID(), platforms};
      const job = await waitForJob(
        api,
        await createWritingJob(api, 'captions', shootId, body),
      );
      if (job.state === 'failed') {
        throw new ApiError({code: 'writing_failed', message: job.error});
      }
      return job.captions;
    },
  });
  return {...mutation, isAvailable: useIsWritingAvailable()};
};
