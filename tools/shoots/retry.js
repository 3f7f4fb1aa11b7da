import {ApiError} from '../api/errors';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export const getBackoffMs = failureCount =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);

/** Whether repeating the request cannot help. After a 401 it is repeated at the next sign-in. */
export const isPermanentError = error =>
  error instanceof ApiError && !error.isTransient && error.status !== 401;
