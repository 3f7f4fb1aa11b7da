const JOB_PATHS = {
  ideas: '/idea-batches',
  script: '/shoots/{shoot_id}/script',
  rewrite: '/shoots/{shoot_id}/rewrites',
  captions: '/shoots/{shoot_id}/captions',
};

export const isJobUnfinished = job =>
  job?.state === 'queued' || job?.state === 'running';

export const createWritingJob = async (api, kind, shootId, body) => {
  const params = {path: {shoot_id: shootId}};
  return (await api.POST(JOB_PATHS[kind], {params, body})).data;
};

export const fetchWritingJob = async (api, jobId) => {
  const params = {path: {job_id: jobId}};
  return (await api.GET('/writing-jobs/{job_id}', {params})).data;
};

/** Resolves with null if there is no such job. */
export const fetchLatestWritingJob = async (api, kind, shootId) => {
  const params = {query: {kind, shootId}};
  return (await api.GET('/writing-jobs/latest', {params})).data.job;
};
