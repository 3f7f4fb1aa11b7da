const {addDays} = require('date-fns');

const {getButton, pressButton} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {BRAND, createApiCaller, expect, test} = require('./support/fixtures');
const {
  createPlannedShoot,
  getDemoPath,
  uploadAsset,
} = require('./support/footage');
const {schedulePost} = require('./support/publishing');
const {captureScreen} = require('./support/screens');
const {
  createShootWithPhoto,
  createThreePartVideo,
  expectOneSyncedShoot,
  listShoots,
  openEmptyHome,
  openPlan,
  PART_URL,
  pickFiles,
  pollShoot,
} = require('./support/shoots');
const {signIn} = require('./support/signIn');

const isWrite = route => route.request().method() !== 'GET';

/** Lets the server handle each kind of write, but drops its first response. Resolves with a live list of those. */
const dropFirstResponses = async page => {
  const droppedWrites = [];
  await page.route(new RegExp(`^${API_URL}/(shoots|assets)`), async route => {
    const {pathname} = new URL(route.request().url());
    const write = `${route.request().method()} ${pathname.replace(/[\da-f-]{36}/, '{id}')}`;
    if (!isWrite(route) || droppedWrites.includes(write)) {
      return route.continue();
    }
    droppedWrites.push(write);
    await route.fetch();
    return route.abort();
  });
  return droppedWrites;
};

/** Waits until the phone has no unsent change or upload. */
const waitUntilSynced = page =>
  expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()), {
      timeout: 60_000,
    })
    .not.toMatch(/:(shootChanges|uploads):/);

const suspendAfterFirstPart = page =>
  page.evaluate(() => {
    const {uploadFiles} = globalThis.devServices;
    const {sendPart} = uploadFiles;
    uploadFiles.sendPart = part => {
      globalThis.isUploadSuspended = part.offsetBytes > 0;
      return globalThis.isUploadSuspended
        ? new Promise(() => {})
        : sendPart(part);
    };
  });

const getSignedInAccount = async page => {
  const {token} = await page.evaluate(() =>
    globalThis.devServices.sessionStore.loadSession(),
  );
  return {callApi: createApiCaller(token)};
};

const revokeSession = async page => {
  const {callApi} = await getSignedInAccount(page);
  await callApi('DELETE', '/auth/session');
  // Reconnecting sends a request, whose 401 signs out.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Email me a code')).toBeVisible();
};

test('an upload resumes from its last part after the app is killed', async ({
  page,
  context,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  const video = createThreePartVideo();
  let partCount = 0;
  await context.route(PART_URL, route => {
    partCount += Number(isWrite(route));
    return route.continue();
  });
  await openPlan(page, shootId);
  await suspendAfterFirstPart(page);
  await pickFiles(page, 'Import', video);
  await page.waitForFunction(() => globalThis.isUploadSuspended);
  await expect(page.getByText('Uploading your footage · 45%')).toBeVisible();
  await captureScreen(page, 'plan-uploading');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-uploading');

  await page.close();
  await (await context.newPage()).goto('/home');

  await pollShoot(owner, shootId).toMatchObject({assets: [{state: 'ready'}]});
  expect(partCount).toBe(3);
  const {assets} = await owner.callApi('GET', `/shoots/${shootId}`);
  const storedBytes = await (await fetch(assets[0].sourceUrl)).arrayBuffer();
  expect(video.buffer.equals(Buffer.from(storedBytes))).toBe(true);
});

test('an upload that keeps failing offers Retry', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await page.route(PART_URL, route => route.fulfill({status: 500}));
  await openPlan(page, shootId);
  await pickFiles(page, 'Import', getDemoPath('oven.mp4'));
  await expect(getButton(page, 'oven.mp4, Failed')).toBeVisible({
    timeout: 90_000,
  });
  await captureScreen(page, 'plan-upload-failed');

  await page.unroute(PART_URL);
  await pressButton(page, 'Retry oven.mp4');

  await pollShoot(owner, shootId).toMatchObject({assets: [{state: 'ready'}]});
});

test('lost responses to a new shoot and its upload double nothing', async ({
  page,
  owner,
}) => {
  await openEmptyHome(page);
  const droppedWrites = await dropFirstResponses(page);

  await createShootWithPhoto(page, 'Sent twice');
  await waitUntilSynced(page);

  await expectOneSyncedShoot(owner, 'Sent twice');
  await expect(getButton(page, 'logo.png')).toHaveCount(1);
  expect(droppedWrites).toEqual([
    'PUT /shoots/{id}',
    'POST /assets',
    'POST /assets/{id}/complete',
  ]);
});

test('lost responses to changes and deletions show no error', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await uploadAsset(owner, getDemoPath('loaf.mp4'), {shootId});
  await openPlan(page, shootId);
  const droppedWrites = await dropFirstResponses(page);

  for (const buttonNames of [
    [/^loaf.mp4/, 'Use as b-roll'],
    [/^loaf.mp4/, 'Remove', 'Remove from shoot'],
    ['Shoot options', 'Delete shoot', 'Delete'],
  ]) {
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
    await waitUntilSynced(page);
    expect(await page.getByRole('status').count()).toBe(0);
  }

  await expect(page.getByText('No shoots yet')).toBeVisible();
  expect(await listShoots(owner)).toEqual([]);
  expect(droppedWrites).toEqual([
    'PATCH /assets/{id}',
    'DELETE /assets/{id}',
    'DELETE /shoots/{id}',
  ]);
});

test('a shoot that the server refuses to delete keeps its unsent footage', async ({
  page,
  context,
  owner,
}) => {
  await schedulePost(owner, ['instagram'], addDays(new Date(), 1));
  const [{id: shootId}] = await listShoots(owner);
  await openPlan(page, shootId);
  await context.setOffline(true);
  await pickFiles(page, 'Import', getDemoPath('logo.png'));
  await expect(getButton(page, 'logo.png, Queued')).toBeVisible();
  await pressButton(page, 'Shoot options');
  await pressButton(page, 'Delete shoot');
  await pressButton(page, 'Delete');

  await context.setOffline(false);

  await expect(page.getByRole('status')).toContainText('has a scheduled post');
  await expect(getButton(page, /^Three-day sourdough, Ready,/)).toBeVisible();
  await pollShoot(owner, shootId).toMatchObject({
    assets: [{fileName: 'loaf.mp4'}, {fileName: 'logo.png', state: 'ready'}],
  });
});

test('a second account on the phone sees nothing of the first', async ({
  page,
  owner,
}) => {
  const {token, email} = await createApiCaller()('POST', '/dev/accounts');
  const secondAccount = {callApi: createApiCaller(token)};
  await secondAccount.callApi('PUT', '/brand', {...BRAND, name: 'Second Shop'});
  const shootsUrl = `${API_URL}/shoots/*`;
  await openEmptyHome(page);
  await page.route(shootsUrl, route => route.abort());
  await createShootWithPhoto(page, 'Private plans');
  await pressButton(page, 'Back');
  await revokeSession(page);
  await page.unroute(shootsUrl);

  await signIn(page, email);

  await expect(page.getByText('No shoots yet')).toBeVisible();
  expect(await listShoots(secondAccount)).toEqual([]);
  await revokeSession(page);
  await signIn(page, owner.email);
  await expect(getButton(page, /^Private plans,/)).toBeVisible();
  await expectOneSyncedShoot(await getSignedInAccount(page), 'Private plans');
});
