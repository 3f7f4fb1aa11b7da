const {test: base, expect} = require('@playwright/test');

const {brand: BRAND} = require('../../server/dev/demo/content.json');
const {API_PORT, API_URL} = require('./environment');

/** Returns a function that calls the API as `token` and resolves with the JSON body. */
const createApiCaller = token => async (method, path, body) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

const test = base.extend({
  context: async ({context}, provide) => {
    await context.addInitScript(
      port => localStorage.setItem('apiPort', port),
      API_PORT,
    );
    await provide(context);
  },

  /** A new account without a brand, signed in on the page. */
  newAccount: async ({context}, provide) => {
    const {token, userId, email} = await createApiCaller()(
      'POST',
      '/dev/accounts',
    );
    await context.addInitScript(
      session => {
        // Only on the first load, so that a test can sign out.
        if (!localStorage.getItem('hasLoaded')) {
          localStorage.setItem('hasLoaded', 'true');
          localStorage.setItem('session', JSON.stringify(session));
        }
      },
      {token, userId},
    );
    await provide({token, userId, email, callApi: createApiCaller(token)});
  },

  /** A new account with a brand, signed in on the page. */
  owner: async ({newAccount}, provide) => {
    await newAccount.callApi('PUT', '/brand', BRAND);
    await provide(newAccount);
  },
});

module.exports = {BRAND, createApiCaller, expect, test};
