const {API_URL} = require('./support/environment');
const {BRAND, createApiCaller, expect, test} = require('./support/fixtures');
const {createPlannedShoot, DEMO, getDemoPath} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {
  createThreePartVideo,
  getButton,
  listShoots,
  openPlan,
  PART_URL,
  pickFiles,
  pollShoot,
  pressButton,
  selectTab,
} = require('./support/shoots');
const {signIn} = require('./support/signIn');

const API_ROUTES = `${API_URL}/**`;

const isWrite = route => route.request().method() !== 'GET';

const createShootWithPhoto = async (page, title) => {
  await pressButton(page, 'New shoot');
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await pressButton(page, 'Type or paste a script');
  await page.getByRole('textbox', {name: 'Script'}).fill('We open at seven.');
  await pressButton(page, 'Done');
  await pickFiles(page, 'Import', getDemoPath('logo.png'));
  await expect(getButton(page, /^logo.png/)).toBeVisible();
};

const expectOneSyncedShoot = async (owner, title) => {
  await expect
    .poll(() => listShoots(owner))
    .toMatchObject([{title, assetCount: 1}]);
  const [{id}] = await listShoots(owner);
  await pollShoot(owner, id).toMatchObject({
    script: 'We open at seven.',
    assets: [{state: 'ready'}],
  });
  expect(await listShoots(owner)).toHaveLength(1);
};

const openEmptyHome = async page => {
  await page.goto('/home');
  await expect(page.getByText('No shoots yet')).toBeVisible();
};

const waitUntilCached = (page, owner, text) =>
  expect
    .poll(() =>
      page.evaluate(
        key => localStorage.getItem(key) ?? '',
        `account:${owner.userId}:queries`,
      ),
    )
    .toContain(text);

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

test('acceptance check 12: offline import', async ({page, context, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);
  await context.setOffline(true);

  await pickFiles(page, 'Import', getDemoPath('oven.mp4'));

  await expect(getButton(page, /^oven.mp4/)).toContainText('Queued');
  await captureScreen(page, 'plan-offline');
  await pollShoot(owner, shootId).toMatchObject({assets: []});
  await context.setOffline(false);
  await pollShoot(owner, shootId).toMatchObject({
    assets: [{fileName: 'oven.mp4', state: 'ready'}],
  });
  await expect(getButton(page, /^oven.mp4/)).not.toContainText('Queued');
});

test('a shoot created offline syncs on reconnection', async ({
  page,
  context,
  owner,
}) => {
  await openEmptyHome(page);
  await context.setOffline(true);
  await createShootWithPhoto(page, 'Made in the cellar');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Made in the cellar, Queued/)).toBeVisible();
  await captureScreen(page, 'home-offline');

  await context.setOffline(false);

  await expectOneSyncedShoot(owner, 'Made in the cellar');
});

test('unsent work survives a restart without a server', async ({
  page,
  owner,
}) => {
  await openEmptyHome(page);
  await waitUntilCached(page, owner, BRAND.name);
  await page.route(API_ROUTES, route => route.abort());
  await createShootWithPhoto(page, 'Made in the cellar');

  await page.goto('/home');

  await pressButton(page, /^Made in the cellar, Queued/);
  await expect(getButton(page, 'logo.png, Queued')).toBeVisible();
  await page.unroute(API_ROUTES);
  await expectOneSyncedShoot(owner, 'Made in the cellar');
});

test('a listed shoot that was never opened opens offline', async ({
  page,
  context,
  owner,
}) => {
  await createPlannedShoot(owner);
  await page.goto('/home');
  await expect(getButton(page, /^Three-day sourdough,/)).toBeVisible();
  await context.setOffline(true);

  await selectTab(page, 'Record');
  await pressButton(page, /^Three-day sourdough,/);

  await expect(getButton(page, `2 ${DEMO.scriptLines[1]}`)).toBeVisible();
});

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

test('losing the first response to each write doubles nothing', async ({
  page,
  owner,
}) => {
  const lostWrites = new Set();
  await openEmptyHome(page);
  await page.route(/\/(shoots|assets)\b/, async route => {
    const url = route.request().url();
    if (!isWrite(route) || url.includes('/dev/files/') || lostWrites.has(url)) {
      return route.continue();
    }
    lostWrites.add(url);
    await route.fetch();
    return route.abort();
  });

  await createShootWithPhoto(page, 'Sent twice');

  await expectOneSyncedShoot(owner, 'Sent twice');
  await expect(getButton(page, 'logo.png')).toHaveCount(1);
  expect(lostWrites.size).toBe(3);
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
