const {
  createCaptureOptions,
  recordTake,
  startRecording,
  waitForTimer,
} = require('./support/camera');
const {getButton, pressButton} = require('./support/controls');
const {expect, test} = require('./support/fixtures');
const {createPlannedShoot} = require('./support/footage');
const {captureScreen} = require('./support/screens');

test.use(createCaptureOptions({volume: 1}));

/** Opens a new shoot's plan, and returns a function that reads the shoot from the server. */
const openPlan = async (page, owner) => {
  const shootId = await createPlannedShoot(owner);
  await page.goto(`/shoots/${shootId}`);
  await getButton(page, 'Record').waitFor();
  return () => owner.callApi('GET', `/shoots/${shootId}`);
};

const openRecorder = async (page, owner) => {
  const getShoot = await openPlan(page, owner);
  await pressButton(page, 'Record');
  return getShoot;
};

test('words spoken into the microphone reach the editor', async ({
  page,
  owner,
}) => {
  await openRecorder(page, owner);
  await recordTake(page, 14);
  await expect(page.getByText('Sound recorded')).toBeVisible();
  await captureScreen(page, 'take-review');

  await pressButton(page, 'Keep');
  await getButton(page, 'Edit').click({timeout: 120_000});

  await expect(page.getByRole('button', {name: /^starter/})).toBeVisible();
});

test('a take stores the look and retouch that the recorder showed', async ({
  page,
  owner,
}) => {
  const getShoot = await openRecorder(page, owner);
  await pressButton(page, 'Look');
  await page.getByRole('radio', {name: 'Warm'}).click();
  await page.getByRole('switch', {name: 'Retouch'}).click();
  await expect(page.getByTestId('color-layer')).toHaveCount(2);
  await captureScreen(page, 'recorder-looks');

  await recordTake(page, 1);

  await expect(page.getByRole('radio', {name: 'Warm'})).toBeChecked();
  await expect
    .poll(getShoot)
    .toMatchObject({assets: [{look: {id: 'warm', hasRetouch: true}}]});
});

test('Retake archives the take and reopens the camera', async ({
  page,
  owner,
}) => {
  const getShoot = await openRecorder(page, owner);
  await recordTake(page, 1);

  await pressButton(page, 'Retake');

  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await expect.poll(getShoot).toMatchObject({assets: [{isArchived: true}]});
});

test('the title can be edited in review', async ({page, owner}) => {
  const getShoot = await openRecorder(page, owner);
  await recordTake(page, 1);
  await getButton(page, 'Keep').waitFor();

  await page.getByRole('textbox', {name: /title/i}).fill('Slow bread');
  await pressButton(page, 'Keep');

  await expect.poll(getShoot).toMatchObject({title: 'Slow bread'});
});

test('going to the background offers the partial take', async ({
  page,
  owner,
}) => {
  await openRecorder(page, owner);
  await startRecording(page);
  await waitForTimer(page, 3);
  await captureScreen(page, 'recorder-recording');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByRole('heading', {name: 'Take 1'})).toBeVisible();
});

test('closing during a take saves it and returns to the plan', async ({
  page,
  owner,
}) => {
  const getShoot = await openRecorder(page, owner);
  await startRecording(page);
  await waitForTimer(page, 1);

  await pressButton(page, 'Close');

  await expect(page.getByRole('heading', {name: 'Shoot plan'})).toBeVisible();
  await expect
    .poll(getShoot)
    .toMatchObject({assets: [{kind: 'take', isKept: false}]});
});

test('a take recorded offline uploads when the connection returns', async ({
  page,
  context,
  owner,
}) => {
  const getShoot = await openRecorder(page, owner);
  await context.setOffline(true);
  await recordTake(page, 1);
  await pressButton(page, 'Keep');

  await context.setOffline(false);

  await expect
    .poll(getShoot, {timeout: 120_000})
    .toMatchObject({assets: [{state: 'ready', isKept: true}]});
});

test('a denied microphone is explained, with Open Settings', async ({
  page,
  owner,
}) => {
  await openPlan(page, owner);
  await page.evaluate(() => {
    window.devServices.camera.requestPermissions = async () => ({
      hasCamera: true,
      hasMicrophone: false,
    });
  });

  await pressButton(page, 'Record');

  await expect(page.getByText('Allow the microphone')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'recorder-denied');
});

test('low storage warns before recording', async ({page, owner}) => {
  await openPlan(page, owner);
  await page.evaluate(() => {
    window.devServices.camera.getAvailableBytes = async () => 250_000_000;
  });

  await pressButton(page, 'Record');

  await expect(
    page.getByText("There's room for about 2:00 of video."),
  ).toBeVisible();
  await captureScreen(page, 'recorder-low-storage');
});

test('full storage disables the shutter and says why', async ({
  page,
  owner,
}) => {
  await openPlan(page, owner);
  await page.evaluate(() => {
    window.devServices.camera.getAvailableBytes = async () => 0;
  });

  await pressButton(page, 'Record');

  await expect(page.getByText('Your phone is full')).toBeVisible();
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await expect(getButton(page, 'Start recording')).toBeDisabled();
  await captureScreen(page, 'recorder-full-storage');
});

test.describe('closing after a take failed to save', () => {
  let getShoot;

  test.beforeEach(async ({page, owner}) => {
    getShoot = await openRecorder(page, owner);
    await page.evaluate(() => {
      const {uploadFiles} = window.devServices;
      const {storeFile} = uploadFiles;
      uploadFiles.storeFile = async () => {
        uploadFiles.storeFile = storeFile;
        throw new Error('No space left on device');
      };
    });
    await recordTake(page, 1);
    await expect(page.getByText("Your take isn't saved yet")).toBeVisible();
    await pressButton(page, 'Close');
  });

  test('can be cancelled, and Retry saves the take', async ({page}) => {
    await pressButton(page, 'Cancel');
    await captureScreen(page, 'recorder-save-failed');

    await pressButton(page, 'Retry');

    await expect.poll(getShoot).toMatchObject({assets: [{kind: 'take'}]});
  });

  test('returns to the plan after Discard', async ({page}) => {
    await captureScreen(page, 'recorder-discard');

    await pressButton(page, 'Discard');

    await expect(page.getByRole('heading', {name: 'Shoot plan'})).toBeVisible();
  });
});
