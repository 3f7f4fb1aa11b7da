const {randomUUID} = require('node:crypto');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {expect, test} = require('./support/fixtures');
const {
  createPlannedShoot,
  createShootWithFootage,
  getDemoPath,
} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {
  getMediaPath,
  listShoots,
  LONGEST_TITLE,
  openEmptyHome,
  pickFiles,
  pollShoot,
  setSlowestPace,
} = require('./support/shoots');

const LIST_URL = /\/shoots\?/;

test('acceptance check 1: empty start', async ({page, owner}) => {
  await page.goto('/home');

  await expect(page.getByText('No shoots yet')).toBeVisible();
  expect(await listShoots(owner)).toEqual([]);
  await captureScreen(page, 'home-empty');
  await pressButton(page, 'Ideas');
  await expect(page).toHaveURL(/\/ideas$/);
});

test('a list without an answer times out after 15 s', async ({page, owner}) => {
  await page.clock.install();
  await page.route(LIST_URL, () => {});
  await Promise.all([page.waitForRequest(LIST_URL), page.goto('/home')]);
  await expect(page.getByLabel('Loading shoots')).toBeVisible();
  await captureScreen(page, 'home-loading');

  await page.clock.fastForward(15_000);

  await expect(page.getByText('No answer yet')).toBeVisible();
  await captureScreen(page, 'home-timeout');
});

test('a failed list loads after Retry', async ({page, owner}) => {
  await createPlannedShoot(owner);
  await page.route(LIST_URL, route => route.fulfill({status: 503, json: {}}));
  await page.goto('/home');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'home-error');

  await page.unroute(LIST_URL);
  await pressButton(page, 'Retry');

  await expect(getButton(page, /^Three-day sourdough,/)).toBeVisible();
});

test('each list shows the shoots of its status', async ({page, owner}) => {
  await createPlannedShoot(owner, {
    title: LONGEST_TITLE,
    script: '',
  });
  await createPlannedShoot(owner, {title: 'What 4 a.m. looks like here'});
  await createShootWithFootage(owner);
  const editableTile = getButton(page, /^Three-day sourdough, Ready to edit/);
  await page.goto('/home');
  await expect(editableTile).toBeVisible();
  await captureScreen(page, 'home-grid');

  await selectTab(page, 'Ready');
  await expect(page.getByText('No finished videos yet')).toBeVisible();
  await selectTab(page, 'In progress');
  await pressButton(page, 'Show as a list');
  await expect(editableTile).toBeVisible();
  await captureScreen(page, 'home-list');
  await selectTab(page, 'Record');
  await expect(editableTile).toBeHidden();
  await expect(getButton(page, /^What 4 a.m. looks like here,/)).toBeVisible();
  await captureScreen(page, 'record-queue');
});

test('Home suggests what to post next', async ({page, owner}) => {
  await owner.callApi('POST', '/ideas', {
    id: randomUUID(),
    title: 'Stop keeping bread in the fridge',
    summary: 'It stales a loaf overnight.',
  });

  await page.goto('/home');

  await expect(
    page.getByText('Stop keeping bread in the fridge'),
  ).toBeVisible();
  await captureScreen(page, 'home-suggestion');
});

test('scrolling loads every page of shoots', async ({page, owner}) => {
  for (let index = 0; index < 70; index += 1) {
    await createPlannedShoot(owner, {title: `Shoot ${index}`});
  }
  await page.goto('/home');
  await getButton(page, /^Shoot 69,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getButton(page, /^Shoot 0,/).isVisible()).toBe(true);
  }).toPass({intervals: [200]});
});

test('pressing the selected tab scrolls its list to the top', async ({
  page,
  owner,
}) => {
  for (let index = 0; index < 12; index += 1) {
    await createPlannedShoot(owner, {title: `Shoot ${index}`});
  }
  const newestTile = getButton(page, /^Shoot 11,/);
  await page.goto('/home');
  await getButton(page, /^Shoot 0,/).scrollIntoViewIfNeeded();
  await expect(newestTile).not.toBeInViewport();

  await selectTab(page, 'Home');

  await expect(newestTile).toBeInViewport();
});

test("a shoot's menu renames it", async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await page.goto('/home');
  await pressButton(page, 'Options for Three-day sourdough');
  await captureScreen(page, 'home-menu');

  await pressButton(page, 'Rename');
  await expect(page.getByRole('textbox', {name: 'Title'})).toBeFocused();
  await page.getByRole('textbox', {name: 'Title'}).fill('  The crust test ');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^The crust test,/)).toBeVisible();
  await pollShoot(owner, shootId).toMatchObject({title: 'The crust test'});
});

test("a shoot's menu deletes it after a confirmation", async ({
  page,
  owner,
}) => {
  await createPlannedShoot(owner);
  await page.goto('/record');
  await pressButton(page, 'Options for Three-day sourdough');
  await pressButton(page, 'Delete shoot');
  await captureScreen(page, 'home-delete');

  await pressButton(page, 'Delete');

  await expect(page.getByText('Nothing to record')).toBeVisible();
  await expect.poll(() => listShoots(owner)).toEqual([]);
  await captureScreen(page, 'record-queue-empty');
});

test("the recorder opened from a shoot's menu returns through the plan", async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await page.goto('/home');
  await pressButton(page, 'Options for Three-day sourdough');
  await pressButton(page, 'Record a take');
  await expect(page).toHaveURL(/\/recorder$/);

  await pressButton(page, /^(Close|Back)$/);

  await expect(page).toHaveURL(`/shoots/${shootId}`);
});

test('an untouched new shoot leaves nothing behind', async ({page, owner}) => {
  await page.goto('/home');
  await pressButton(page, 'New shoot');
  await expect(getButton(page, 'Record')).toBeVisible();
  await captureScreen(page, 'plan-new');

  await pressButton(page, 'Back');

  await expect(page.getByText('No shoots yet')).toBeVisible();
  expect(await listShoots(owner)).toEqual([]);
});

test('a new shoot opens without being requested', async ({page, owner}) => {
  // A Push connection that opened later would refetch every query.
  await page.routeWebSocket(/socket.io/, () => {});
  await openEmptyHome(page);
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  await pressButton(page, 'New shoot');
  await pressButton(page, 'Type or paste a script');

  expect(requestUrls.filter(url => url.includes('/shoots/'))).toEqual([]);
});

test('a new shoot that is emptied again is deleted', async ({page, owner}) => {
  await page.goto('/home');
  await pressButton(page, 'New shoot');
  await page.getByRole('textbox', {name: 'Title'}).fill('Second thoughts');
  await expect.poll(() => listShoots(owner)).toHaveLength(1);

  await page.getByRole('textbox', {name: 'Title'}).fill('');
  await pressButton(page, 'Back');

  await expect(page.getByText('No shoots yet')).toBeVisible();
  await expect.poll(() => listShoots(owner)).toEqual([]);
});

test('a new shoot inherits the last pace', async ({page, owner}) => {
  await createPlannedShoot(owner, {paceWpm: 175});
  await page.goto('/home');
  await expect(getButton(page, /^Three-day sourdough,/)).toBeVisible();

  await pressButton(page, 'New shoot');

  await expect(page.getByText('175 words a minute')).toBeVisible();
});

test('a new shoot inherits a pace that is not sent yet', async ({
  page,
  context,
  owner,
}) => {
  await openEmptyHome(page);
  await context.setOffline(true);
  await pressButton(page, 'New shoot');
  await setSlowestPace(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'New shoot');

  await expect(page.getByText('80 words a minute')).toBeVisible();
});

test('a recap keeps the picked photos in the picked order', async ({
  page,
  owner,
}) => {
  await page.goto('/record');

  await pickFiles(page, 'Photo recap', [
    getMediaPath('opaque.heic'),
    getDemoPath('logo.png'),
  ]);

  await expect(page.getByText('Your recap is ready')).toBeVisible();
  const [{id}] = await listShoots(owner);
  await pollShoot(owner, id).toMatchObject({
    isRecap: true,
    assets: [
      {fileName: 'opaque.heic', state: 'ready'},
      {fileName: 'logo.png', state: 'ready'},
    ],
  });
  await captureScreen(page, 'plan-recap');
});
