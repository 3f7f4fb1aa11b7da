const {getButton, pressButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {BRAND, expect, test} = require('./support/fixtures');
const {
  createPlannedShoot,
  DEMO,
  getDemoPath,
  uploadAsset,
} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {
  createShootWithPhoto,
  expectOneSyncedShoot,
  openEmptyHome,
  openPlan,
  pickFiles,
  pollShoot,
} = require('./support/shoots');

const API_ROUTES = `${API_URL}/**`;

const waitUntilCached = (page, owner, text) =>
  expect
    .poll(() =>
      page.evaluate(
        key => localStorage.getItem(key) ?? '',
        `account:${owner.userId}:queries`,
      ),
    )
    .toContain(text);

test('acceptance check 12: offline import', async ({page, context, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);
  await context.setOffline(true);

  await pickFiles(page, 'Import', getDemoPath('oven.mp4'));

  await expect(getButton(page, /^oven.mp4/)).toContainText('Queued');
  await expect(getButton(page, /^oven.mp4/).locator('img')).toBeVisible();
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
  const shootId = await createPlannedShoot(owner);
  await uploadAsset(owner, getDemoPath('logo.png'), {
    shootId,
    kind: 'photo',
    role: 'broll',
  });
  await page.goto('/home');
  await expect(getButton(page, /^Three-day sourdough,/)).toBeVisible();
  await context.setOffline(true);

  await selectTab(page, 'Record');
  await pressButton(page, /^Three-day sourdough,/);

  await expect(getButton(page, `2 ${DEMO.scriptLines[1]}`)).toBeVisible();
  await selectTab(page, 'Footage');
  await expect(page.getByText('Footage not loaded')).toBeVisible();
  await captureScreen(page, 'plan-footage-not-loaded');
});

test('a listed shoot opens without waiting for a slow server', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await page.route(`${API_URL}/shoots/${shootId}`, () => {});
  await page.goto('/record');

  await pressButton(page, /^Three-day sourdough,/);

  await expect(page.getByRole('heading', {name: 'Shoot plan'})).toBeVisible();
  expect(await getButton(page, 'Record').isVisible()).toBe(true);
});
