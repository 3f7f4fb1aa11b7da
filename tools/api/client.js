import createClient from 'openapi-fetch';

import {ApiError, createOfflineError, createTimeoutError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns openapi-fetch's methods. Each resolves with {data} or rejects with an ApiError.
 *
 * @returns {import('openapi-fetch').Client<import('./generated/schema').paths>}
 */
export const createApiClient = ({baseUrl, token, onUnauthorized}) => {
  const client = createClient({
    baseUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });

  // The timeout covers the response body as well as its headers.
  const sendWithTimeout = async (method, path, options) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request(method, path, {
        ...options,
        signal: controller.signal,
      });
    } catch {
      throw controller.signal.aborted
        ? createTimeoutError()
        : createOfflineError();
    } finally {
      clearTimeout(timer);
    }
  };

  const createMethod = method => async (path, options) => {
    const {data, error, response} = await sendWithTimeout(
      method,
      path,
      options,
    );
    if (response.status === 401) {
      onUnauthorized(error?.code);
    }
    if (!response.ok) {
      throw new ApiError({
        status: response.status,
        code: error?.code,
        message: error?.message,
        fields: error?.fields,
      });
    }
    return {data};
  };

  return Object.fromEntries(
    ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(method => [
      method,
      createMethod(method),
    ]),
  );
};
