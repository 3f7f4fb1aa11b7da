const {API_URL} = require('./environment');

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

module.exports = {dropNextResponse};
