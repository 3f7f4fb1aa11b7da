import {onlineManager} from '@tanstack/react-query';

/** TanStack's `retry` for an idempotent request: once, if it was dropped while the phone is online. */
export const shouldRetryRequest = (retryCount, error) =>
  retryCount === 0 && error.code === 'offline' && onlineManager.isOnline();
