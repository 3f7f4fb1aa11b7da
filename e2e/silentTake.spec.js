const {createCaptureOptions, recordTake} = require('./support/camera');
const {expect, test} = require('./support/fixtures');
const {createPlannedShoot} = require('./support/footage');
const {captureScreen} = require('./support/screens');

test.use(createCaptureOptions({volume: 0}));

test.beforeEach(async ({page, owner}) => {
  await page.goto(`/shoots/${await createPlannedShoot(owner)}/recorder`);
  await page.getByRole('button', {name: 'Start recording'}).waitFor();
});

const disableDeviceMeter = page =>
  page.evaluate(() => {
    window.devServices.audioMeter.measurePeak = async () => null;
  });

test('acceptance check 4: silent take', async ({page}) => {
  await recordTake(page, 2);

  await expect(page.getByRole('alert')).toContainText('No audio detected');
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreen(page, 'take-review-silent');
});

test('the server finds a silent take when measurePeak returns null', async ({
  page,
}) => {
  await disableDeviceMeter(page);

  await recordTake(page, 2);

  await expect(page.getByRole('alert')).toContainText('No audio detected', {
    timeout: 90_000,
  });
});

test('offline, an unmeasured take says that its sound is not checked', async ({
  page,
  context,
}) => {
  await disableDeviceMeter(page);
  await context.setOffline(true);

  await recordTake(page, 1);

  await expect(page.getByText('Sound not checked yet')).toBeVisible();
  await captureScreen(page, 'take-review-offline');
});
