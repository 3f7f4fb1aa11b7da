import {createApiClient, REQUEST_TIMEOUT_MS} from '../tools/api/client';

const createClient = (fetchResponse, onUnauthorized = () => {}) => {
  globalThis.fetch = jest.fn(fetchResponse);
  return createApiClient({
    baseUrl: 'http://api.test',
    token: 'secret',
    onUnauthorized,
  });
};

const createResponse = (body, status) =>
  new Response(JSON.stringify(body), {status});

afterEach(() => jest.useRealTimers());

test('a request carries the bearer token', async () => {
  const api = createClient(async () => createResponse({}, 200));

  await api.GET('/brand');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe(
    'Bearer secret',
  );
});

test('a request without a response times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const api = createClient(
    ({signal}) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const result = api.GET('/brand').catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({code: 'timeout'});
});

test('an unreachable server is reported as offline', async () => {
  const api = createClient(() =>
    Promise.reject(new TypeError('Network request failed')),
  );

  await expect(api.GET('/brand')).rejects.toMatchObject({code: 'offline'});
});

test('a 401 response calls onUnauthorized', async () => {
  const onUnauthorized = jest.fn();
  const api = createClient(
    async () => createResponse({code: 'unauthorized'}, 401),
    onUnauthorized,
  );

  await api.GET('/brand').catch(() => {});

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a proxy's HTML error page gives the default message", async () => {
  const api = createClient(
    async () => new Response('<h1>502</h1>', {status: 502}),
  );

  await expect(api.GET('/brand')).rejects.toThrow(
    'Something went wrong. Please try again.',
  );
});
