const {randomUUID} = require('node:crypto');

const {getButton, pressButton} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {
  createPlannedShoot,
  createShootWithFootage,
  getDemoPath,
} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {openPlan} = require('./support/shoots');

/** Opens the plan of a shoot with footage, whose server response also has `fields`. */
const openPlanWithFields = async (page, owner, fields) => {
  const shoot = await createShootWithFootage(owner, {
    takePath: getDemoPath('loaf.mp4'),
  });
  await page.route(`${API_URL}/shoots/${shoot.id}`, route =>
    route.fulfill({json: {...shoot, ...fields}}),
  );
  await openPlan(page, shoot.id);
};

test('the plan shows the progress of an export', async ({page, owner}) => {
  await openPlanWithFields(page, owner, {
    status: 'rendering',
    renderProgress: 0.42,
  });

  await expect(page.getByText('Exporting your video · 42%')).toBeVisible();
  await expect(getButton(page, 'Almost ready')).toBeVisible();
  await captureScreen(page, 'plan-exporting');
});

test('the plan says that the last export failed', async ({page, owner}) => {
  await openPlanWithFields(page, owner, {
    status: 'failed',
    latestRender: {state: 'failed'},
  });

  await expect(page.getByText('The last export failed.')).toBeVisible();
  await captureScreen(page, 'plan-export-failed');
});

test("a finished shoot's card opens Export", async ({page, owner}) => {
  await openPlanWithFields(page, owner, {status: 'ready'});
  await captureScreen(page, 'plan-ready-to-post');

  await pressButton(page, 'Ready to post');

  await expect(page).toHaveURL(/\/export$/);
});

test('a clip that another phone is uploading shows Not sent', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await owner.callApi('POST', '/assets', {
    id: randomUUID(),
    shootId,
    kind: 'video',
    role: 'main',
    mime: 'video/mp4',
    fileName: 'counter.mp4',
    sizeBytes: 1000,
    isKept: true,
  });

  await openPlan(page, shootId);

  await expect(getButton(page, 'counter.mp4, Not sent')).toBeVisible();
  await captureScreen(page, 'plan-not-sent');
});
