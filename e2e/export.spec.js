const fs = require('node:fs');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {getTotalCredits, setCredits} = require('./support/credits');
const {
  EXPORT_TIMEOUT_MS,
  SHORT_FOOTAGE,
  createSpokenFootage,
  dragSlider,
  exportVideo,
  openEditor,
  waitForExport,
} = require('./support/editor');
const {expect, test} = require('./support/fixtures');
const {createShootWithFootage, uploadAsset} = require('./support/footage');
const {deferRequests, dropResponses} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const openExport = async (page, owner) => {
  const shoot = await createShootWithFootage(owner, createSpokenFootage());
  await page.goto(`/shoots/${shoot.id}/export`);
  await expect(getButton(page, 'Export · 2 credits')).toBeVisible();
  return shoot;
};

const getLatestRender = async (owner, shoot) =>
  (await owner.callApi('GET', `/shoots/${shoot.id}`)).latestRender;

test('a first cut exports without the editor and saves to the device', async ({
  page,
  owner,
}) => {
  const shoot = await openExport(page, owner);
  await captureScreen(page, 'export-preview');
  await exportVideo(page);
  await captureScreen(page, 'export-ready');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save to device');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Three-day sourdough.mp4');
  expect(fs.statSync(await download.path()).size).toBe(
    (await getLatestRender(owner, shoot)).sizeBytes,
  );

  await test.step('a denied permission links to Settings', async () => {
    await page.evaluate(() => {
      globalThis.devServices.videoSaver.requestPermission = async () => false;
    });
    await pressButton(page, 'Save to device');
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await captureScreen(page, 'export-permission-denied');
  });
});

test('an export continues after the app is closed', async ({page, owner}) => {
  const shoot = await openExport(page, owner);
  // Keeps the screen on its progress state, however quick the render is.
  await page.route('**/renders/*', async route => {
    const response = await route.fetch();
    const json = {...(await response.json()), state: 'running', progress: 0.62};
    await route.fulfill({response, json});
  });
  await pressButton(page, 'Export · 2 credits');
  await expect(
    page.getByRole('progressbar', {name: 'Export progress'}),
  ).toBeVisible();
  await captureScreen(page, 'export-progress');

  await page.unrouteAll({behavior: 'wait'});
  await page.goto(`/shoots/${shoot.id}/export`);

  await waitForExport(page);
  await pressButton(page, 'Schedule');
  await expect(page).toHaveURL(
    `/schedule?renderId=${(await getLatestRender(owner, shoot)).id}`,
  );
});

test('a failed export is refunded and can be retried', async ({
  page,
  owner,
}) => {
  await openExport(page, owner);
  const initialCreditCount = await getTotalCredits(owner);
  // The renderer fails on a font that it does not have.
  await page.route('**/renders', route =>
    route.continue({
      postData: route.request().postData().replaceAll('Montserrat', 'Missing'),
    }),
  );

  await pressButton(page, 'Export · 2 credits');

  await expect(page.getByText("The export didn't finish")).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(initialCreditCount);
  await captureScreen(page, 'export-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry · 2 credits');
  await waitForExport(page);
});

test('a lost response to an export is charged once', async ({page, owner}) => {
  const shoot = await openExport(page, owner);
  const initialCreditCount = await getTotalCredits(owner);
  // The refetched shoot would report the render.
  await page.route(`**/shoots/${shoot.id}`, route => route.abort());
  await dropResponses(page, 'POST', '**/renders');
  await pressButton(page, 'Export · 2 credits');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await captureScreen(page, 'export-offline');
  await page.unroute('**/renders');

  await exportVideo(page);

  expect(await getTotalCredits(owner)).toBe(initialCreditCount - 2);
});

test('an export that finishes on another screen gives a notice', async ({
  page,
  owner,
}) => {
  const shoot = await openExport(page, owner);
  const releaseExport = await deferRequests(page, '**/renders');
  await pressButton(page, 'Export · 2 credits');
  await pressButton(page, 'Back');

  releaseExport();
  await getButton(page.getByRole('status'), 'Open').click({
    timeout: EXPORT_TIMEOUT_MS,
  });

  await expect(page).toHaveURL(`/shoots/${shoot.id}/export`);
  await waitForExport(page);
});

test('too few credits are shown before Export is pressed', async ({
  page,
  owner,
}) => {
  await setCredits(owner, 1);

  await openExport(page, owner);

  await expect(page.getByText('You have 1 credit.')).toBeVisible();
  await captureScreen(page, 'export-too-few-credits');
});

test('a take whose words have not loaded stops a direct export', async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await page.route('**/transcript', route => route.abort());
  await uploadAsset(owner, SHORT_FOOTAGE.takePath, {shootId: shoot.id});
  await page.reload();

  await pressButton(page, 'Export');

  await expect(page.getByText('Ready to export')).toBeVisible();
  await expect(
    page.getByText('not in this cut yet').filter({visible: true}),
  ).toBeVisible();
  expect(await getLatestRender(owner, shoot)).toBeNull();
});

test('a new cover frame is free', async ({page, owner}) => {
  const shoot = await openExport(page, owner);
  await exportVideo(page);
  const creditCount = await getTotalCredits(owner);
  await pressButton(page, 'Cover');

  await dragSlider(page, 'Cover frame', 1);
  await captureScreen(page, 'export-cover');
  await pressButton(page, 'Use this frame');

  await waitForExport(page);
  expect((await getLatestRender(owner, shoot)).coverFrame).toBeGreaterThan(90);
  expect(await getTotalCredits(owner)).toBe(creditCount);
});

test('Export has a cost again only after a change', async ({page, owner}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await exportVideo(page);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Export')).toBeVisible();

  await selectTab(page, 'Brand');
  await page.getByRole('radio', {name: 'Top right'}).click();

  await expect(getButton(page, 'Export · 2 credits')).toBeVisible();
  await page.goto(`/shoots/${shoot.id}/export`);
  await expect(getButton(page, 'Export again · 2 credits')).toBeVisible();
  await captureScreen(page, 'export-outdated');
});
