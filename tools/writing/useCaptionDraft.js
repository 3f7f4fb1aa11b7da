import {useMutation, useQuery} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {useIsWritingAvailable} from '../api/credits';
import {ApiError} from '../api/errors';
import {shouldRetryRequest} from '../api/shouldRetryRequest';
import {
  createWritingJob,
  fetchWritingJob,
  isJobUnfinished,
} from '../api/writing';
import {useApi} from '../SessionContext';

const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 2000;
// Its captions are short enough for every other platform.
const SHARED_CAPTION_PLATFORM = 'instagram';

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

const draftCaption = async (
  api,
  shootId,
  platform = SHARED_CAPTION_PLATFORM,
) => {
  const body = {id: randomUUID(), platforms: [platform]};
  const job = await waitForJob(
    api,
    await createWritingJob(api, 'captions', shootId, body),
  );
  if (job.state === 'failed') {
    throw new ApiError({code: 'writing_failed', message: job.error});
  }
  return job.captions[platform];
};

/** Drafts the shared caption once for each shoot, while `isNeeded`. Drafts are free. */
export const useCaptionDraft = (shootId, isNeeded) => {
  const api = useApi();
  const isWritingAvailable = useIsWritingAvailable();
  return useQuery({
    queryKey: ['captionDraft', shootId],
    queryFn: () => draftCaption(api, shootId),
    enabled: isNeeded && isWritingAvailable,
    staleTime: 'static',
    gcTime: 0,
  });
};

/** `mutate(platform)` drafts another caption. Without `platform`, it drafts the shared one. */
export const useRedraftCaption = shootId => {
  const api = useApi();
  return useMutation({
    mutationFn: platform => draftCaption(api, shootId, platform),
    retry: shouldRetryRequest,
  });
};
