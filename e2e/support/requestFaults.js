const {API_URL} = require('./environment');

/** Delays the requests that match `url`. Resolves with the function that sends them. */
const deferRequests = async (page, url) => {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return releaseRequests;
};

/** Delivers the `method` requests for `url`, and fails their responses. */
const dropResponses = (page, method, url) =>
  page.route(url, async route => {
    if (route.request().method() !== method) {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });

/** Lets the next request to `pathGlob` reach the server, then fails it in the app. */
const dropNextResponse = (page, pathGlob) =>
  page.route(
    API_URL + pathGlob,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

module.exports = {deferRequests, dropNextResponse, dropResponses};
