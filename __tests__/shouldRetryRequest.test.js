import {onlineManager, QueryClient} from '@tanstack/react-query';

import {createOfflineError, createTimeoutError} from '../tools/api/errors';
import {shouldRetryRequest} from '../tools/api/shouldRetryRequest';

const countAttempts = async error => {
  const queryFn = jest.fn().mockRejectedValue(error);
  const request = new QueryClient().query({
    queryKey: ['brand'],
    queryFn,
    networkMode: 'always',
    gcTime: Infinity,
    retry: shouldRetryRequest,
    retryDelay: 0,
  });
  await expect(request).rejects.toBe(error);
  return queryFn.mock.calls.length;
};

afterEach(() => onlineManager.setOnline(true));

test('a dropped request is retried once', async () => {
  expect(await countAttempts(createOfflineError())).toBe(2);
});

test('a request is not retried while the phone is offline', async () => {
  onlineManager.setOnline(false);

  expect(await countAttempts(createOfflineError())).toBe(1);
});

test('a request that timed out is not retried', async () => {
  expect(await countAttempts(createTimeoutError())).toBe(1);
});
