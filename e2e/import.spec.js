const fs = require('node:fs');

const {PNG} = require('pngjs');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {expect, test} = require('./support/fixtures');
const {createPlannedShoot, getDemoPath} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {
  getMediaPath,
  openPlan,
  pickFiles,
  pollShoot,
} = require('./support/shoots');

const MISNAMED_HEIC = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: fs.readFileSync(getMediaPath('transparent.heic')),
};

const configureLibrary = (page, settings) =>
  page.evaluate(values => {
    Object.assign(globalThis.devServices.photoLibrary, values);
  }, settings);

const downloadFile = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

/** Waits until the tile `name` shows the server's thumbnail, and resolves with its bytes. */
const downloadThumbnail = async (page, name) => {
  const image = getButton(page, name).locator('img[src^="http"]').last();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  return downloadFile(await image.getAttribute('src'));
};

test('acceptance check 9: photo import', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);

  await pickFiles(page, 'Import', [
    getMediaPath('opaque.heic'),
    getDemoPath('logo.png'),
  ]);

  await downloadThumbnail(page, 'opaque.heic');
  const thumbnail = await downloadThumbnail(page, 'logo.png');
  const [heic, png] = (await owner.callApi('GET', `/shoots/${shootId}`)).assets;
  expect((await downloadFile(heic.sourceUrl)).toString('hex', 0, 3)).toBe(
    'ffd8ff',
  );
  for (const bytes of [thumbnail, await downloadFile(png.sourceUrl)]) {
    const cornerAlpha = PNG.sync.read(bytes).data[3];
    expect(cornerAlpha).toBe(0);
  }
  await captureScreen(page, 'plan-photos');
});

test('transparent HEIC bytes named .jpg keep their alpha', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);

  await pickFiles(page, 'Import', MISNAMED_HEIC);

  await pollShoot(owner, shootId).toMatchObject({
    assets: [{state: 'ready', hasAlpha: true}],
  });
});

test('HEIC bytes named .jpg import as a logo', async ({page, newAccount}) => {
  await page.goto('/');
  await page.getByLabel('Business name').fill('Rye & Rise');
  await page.getByLabel('What you do').fill('Neighbourhood bakery');
  await pressButton(page, 'Continue');

  await pickFiles(page, 'Add logo', MISNAMED_HEIC);
  await expect(page.getByText('photo.jpg')).toBeVisible();
  await pressButton(page, 'Save brand');

  await expect
    .poll(() => newAccount.callApi('GET', '/brand'))
    .toMatchObject({brand: {logo: {width: 128, hasAlpha: true}}});
});

test('denied access explains and links to Settings', async ({page, owner}) => {
  await openPlan(page, await createPlannedShoot(owner));
  await configureLibrary(page, {access: 'none'});

  await pressButton(page, 'Import');

  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureScreen(page, 'import-denied');
  await Promise.all([
    page.waitForEvent('console', message =>
      message.text().includes('Settings app'),
    ),
    pressButton(page, 'Open Settings'),
  ]);
});

test('limited access explains and still imports', async ({page, owner}) => {
  await openPlan(page, await createPlannedShoot(owner));
  await configureLibrary(page, {access: 'limited'});
  await pressButton(page, 'Import');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'import-limited');

  await pickFiles(page, 'Choose now', getDemoPath('logo.png'));

  await expect(getButton(page, 'logo.png')).toBeVisible();
});

test('a picker that rejects explains and leaves no tile', async ({
  page,
  owner,
}) => {
  await openPlan(page, await createPlannedShoot(owner));
  await selectTab(page, 'Footage');
  await configureLibrary(page, {shouldReject: true});

  await pressButton(page, 'Import');

  await expect(page.getByText(/stored only in the cloud/)).toBeVisible();
  await captureScreen(page, 'import-picker-failed');
  await pressButton(page, 'Close');
  await expect(page.getByText('No footage yet')).toBeVisible();
});

test('an empty file is rejected by name and the rest import', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);

  await pickFiles(page, 'Import', [
    {name: 'empty.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(0)},
    {
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: fs.readFileSync(getDemoPath('logo.png')),
    },
  ]);

  await expect(page.getByRole('alert')).toContainText(
    'empty.mp4This file is empty.',
  );
  await pollShoot(owner, shootId).toMatchObject({
    assets: [{fileName: 'logo.png'}],
  });
  await captureScreen(page, 'import-rejected');
});

test('a file that the server cannot read says why and can be removed', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);
  await pickFiles(page, 'Import', {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a video'),
  });

  await pressButton(page, 'notes.mp4, Failed');

  const {assets} = await owner.callApi('GET', `/shoots/${shootId}`);
  await expect(page.getByText(assets[0].error)).toBeVisible();
  await captureScreen(page, 'plan-unreadable-file');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove from shoot');
  await pollShoot(owner, shootId).toMatchObject({assets: []});
});
