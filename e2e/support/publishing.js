const {randomUUID} = require('node:crypto');

const {format} = require('date-fns');

const {pressButton} = require('./controls');
const {expect, test: base} = require('./fixtures');
const {DEMO, getDemoPath, uploadAsset} = require('./footage');

const RENDER_TIMEOUT_MS = 180_000;
const PUBLISH_TIMEOUT_MS = 120_000;
const FRAME_COUNT = 96;
const FAKE_API_PATH = '/dev/platforms/api';

/** The fake platforms outlive a test, so each owner has their own account there. */
const getUsername = owner => `ryeandrise${owner.userId.slice(0, 4)}`;

const toDay = date => format(date, 'yyyy-MM-dd');

const createIdea = (owner, title, summary) =>
  owner.callApi('POST', '/ideas', {id: randomUUID(), title, summary});

/** Exports a 3 s video through the real pipeline, and resolves with the render's id. */
const createFinishedVideo = async (
  owner,
  {shootId = randomUUID(), title = DEMO.title} = {},
) => {
  const renderId = randomUUID();
  await owner.callApi('PUT', `/shoots/${shootId}`, {title});
  const asset = await uploadAsset(owner, getDemoPath('loaf.mp4'), {
    shootId,
    role: 'broll',
  });
  await owner.callApi('POST', `/shoots/${shootId}/renders`, {
    id: renderId,
    editVersion: 0,
    timeline: {
      schemaVersion: 1,
      frameCount: FRAME_COUNT,
      clips: [{assetId: asset.id, frameCount: FRAME_COUNT}],
    },
  });
  await expect
    .poll(
      async () => (await owner.callApi('GET', `/renders/${renderId}`)).state,
      {timeout: RENDER_TIMEOUT_MS},
    )
    .toBe('done');
  return renderId;
};

const fetchRedirect = async (url, options) =>
  (await fetch(url, {...options, redirect: 'manual'})).headers.get('Location');

/** Runs the OAuth flow without the browser, and resolves with the account's id. */
const connectAccount = async (owner, platform) => {
  const {authorizationUrl} = await owner.callApi('POST', '/connections/start', {
    platform,
  });
  const scopes = new URL(authorizationUrl).searchParams
    .get('scope')
    .split(/[ ,]/);
  const body = new URLSearchParams([
    ['decision', 'allow'],
    ['username', getUsername(owner)],
    ...scopes.map(scope => ['scope', scope]),
  ]);
  const callbackUrl = await fetchRedirect(authorizationUrl, {
    method: 'POST',
    body,
  });
  const token = new URL(await fetchRedirect(callbackUrl)).searchParams.get(
    'token',
  );
  await owner.callApi('POST', '/connections/complete', {token, remoteId: '0'});
  const {items} = await owner.callApi('GET', '/connections');
  return items.find(item => item.platform === platform).account.id;
};

/** Answers the consent page that the app has opened. */
const allowAccess = async (page, owner) => {
  await page.getByLabel('Username').fill(getUsername(owner));
  await pressButton(page, 'Allow');
};

const revokeAccess = (owner, platform) =>
  owner.callApi('POST', `${FAKE_API_PATH}/revocations`, {
    platform,
    username: getUsername(owner),
  });

const listLivePosts = async owner =>
  (await owner.callApi('GET', `${FAKE_API_PATH}/posts`)).filter(
    post => post.username === getUsername(owner),
  );

const schedulePost = async (owner, platforms, scheduledAt) =>
  owner.callApi('PUT', `/posts/${randomUUID()}`, {
    renderId: await createFinishedVideo(owner),
    accountIds: await Promise.all(
      platforms.map(platform => connectAccount(owner, platform)),
    ),
    caption: 'Three days, three ingredients, no shortcuts. #sourdough',
    scheduledAt,
  });

const test = base.extend({
  /** Moves the server's clock forward, and back again after the test. */
  advanceClock: async ({owner}, provide) => {
    let totalSeconds = 0;
    await provide(async ({days = 0, minutes = 0}) => {
      const seconds = (days * 24 * 60 + minutes) * 60;
      totalSeconds += seconds;
      return (await owner.callApi('POST', '/dev/clock', {seconds})).now;
    });
    await owner.callApi('POST', '/dev/clock', {seconds: -totalSeconds});
  },
});

module.exports = {
  PUBLISH_TIMEOUT_MS,
  allowAccess,
  connectAccount,
  createFinishedVideo,
  createIdea,
  expect,
  getUsername,
  listLivePosts,
  revokeAccess,
  schedulePost,
  test,
  toDay,
};
