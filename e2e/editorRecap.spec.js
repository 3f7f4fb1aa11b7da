const {randomUUID} = require('node:crypto');

const {pressButton} = require('./support/controls');
const {exportVideo} = require('./support/editor');
const {expect, test} = require('./support/fixtures');
const {getDemoPath, uploadAsset} = require('./support/footage');
const {captureScreen} = require('./support/screens');

const PHOTOS = [
  {path: 'assets/presenter-warm.jpg', mime: 'image/jpeg'},
  {path: getDemoPath('logo.png'), mime: 'image/png'},
];

const openRecap = async (page, owner, photos) => {
  const shootId = randomUUID();
  await owner.callApi('PUT', `/shoots/${shootId}`, {isRecap: true});
  for (const {path, mime} of photos) {
    await uploadAsset(owner, path, {
      shootId,
      kind: 'photo',
      role: 'broll',
      mime,
    });
  }
  await page.goto(`/shoots/${shootId}/editor`);
};

/** The playhead stays on its photo, so the heading gives that photo's position. */
const expectPhotoPosition = (page, position) =>
  expect(page.getByText(`Photo ${position} of ${PHOTOS.length}`)).toBeVisible();

test('a recap without photos asks for footage', async ({page, owner}) => {
  await openRecap(page, owner, []);

  await expect(
    page.getByRole('heading', {name: 'No footage yet'}),
  ).toBeVisible();
  await captureScreen(page, 'editor-empty');
});

test('a recap exports its photos without a transcript', async ({
  page,
  owner,
}) => {
  await openRecap(page, owner, PHOTOS);
  await expectPhotoPosition(page, 1);
  await captureScreen(page, 'editor-recap');

  await exportVideo(page);

  await expect(page.getByText('0:06 · 1080 × 1920')).toBeVisible();
});

test('moving a photo can be undone and redone', async ({page, owner}) => {
  await openRecap(page, owner, PHOTOS);
  await pressButton(page, 'Later');
  await expectPhotoPosition(page, 2);

  await pressButton(page, 'Undo');
  await expectPhotoPosition(page, 1);

  await pressButton(page, 'Redo');
  await expectPhotoPosition(page, 2);
});
