const {randomUUID} = require('node:crypto');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {
  SHORT_FOOTAGE,
  createSpokenFootage,
  getSavedEdit,
  openEditor,
} = require('./support/editor');
const {expect, test} = require('./support/fixtures');
const {uploadAsset} = require('./support/footage');
const {dropResponses} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const getStyleOption = (page, name) => page.getByRole('radio', {name});

const selectCaptionStyle = async (page, name) => {
  await selectTab(page, 'Captions');
  await getStyleOption(page, name).click();
};

test('acceptance check 6: edit survives leaving', async ({page, owner}) => {
  await openEditor(page, owner, createSpokenFootage());
  await pressButton(page, 'taste');

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');

  await expect(getButton(page, 'taste, cut')).toBeVisible();
});

test('an offline change survives a restart and is sent later', async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await page.route(`**/shoots/${shoot.id}/{edit,transcript}`, route =>
    route.abort(),
  );
  await selectCaptionStyle(page, 'Karaoke');
  await expect(getButton(page, 'On phone')).toBeVisible();

  await page.reload();
  await pressButton(page, 'On phone');
  await captureScreen(page, 'editor-offline');
  await page.unrouteAll();

  expect((await getSavedEdit(page, owner, shoot)).captions.style).toBe(
    'karaoke',
  );
});

test('a change survives the app being killed during its save', async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Captions');
  // The request gets no response, and never reaches the server.
  await page.route('**/edit', () => {});
  const saveRequest = page.waitForRequest(
    request => request.method() === 'PUT',
  );
  await getStyleOption(page, 'Karaoke').click();
  await saveRequest;

  const restartedPage = await page.context().newPage();
  await page.close();
  await restartedPage.goto('/home');

  await expect
    .poll(() => owner.callApi('GET', `/shoots/${shoot.id}/edit`))
    .toMatchObject({version: 1, content: {captions: {style: 'karaoke'}}});
});

test('a lost response to a save makes one version and no conflict', async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await dropResponses(page, 'PUT', '**/edit');
  await selectCaptionStyle(page, 'Karaoke');
  await expect(getButton(page, 'On phone')).toBeVisible();

  await page.unrouteAll({behavior: 'wait'});
  await page.reload();

  await expect(getButton(page, 'Saved')).toBeVisible();
  expect(await owner.callApi('GET', `/shoots/${shoot.id}/edit`)).toMatchObject({
    version: 1,
    content: {captions: {style: 'karaoke'}},
  });
});

test('a conflict with another phone asks the owner', async ({page, owner}) => {
  const shoot = await openEditor(page, owner, createSpokenFootage());
  await selectCaptionStyle(page, 'Karaoke');
  const content = await getSavedEdit(page, owner, shoot);
  await page.route('**/edit', route => route.abort());
  await getStyleOption(page, 'Bold outline').click();
  await owner.callApi('PUT', `/shoots/${shoot.id}/edit`, {
    baseVersion: 1,
    idempotencyKey: randomUUID(),
    content: {...content, captions: {...content.captions, style: 'boxed'}},
  });

  await page.unrouteAll();
  await page.reload();
  await expect(
    page.getByRole('heading', {name: 'Edited on another phone'}),
  ).toBeVisible();
  await captureScreen(page, 'editor-conflict');
  await page.getByRole('radio', {name: 'Other phone'}).click();
  await pressButton(page, 'Keep selected edit');

  await selectTab(page, 'Captions');
  await expect(getStyleOption(page, 'Boxed')).toBeChecked();
});

test("a new take's words appear and no change is lost", async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectCaptionStyle(page, 'Karaoke');
  await selectTab(page, 'Words');

  await uploadAsset(owner, createSpokenFootage().takePath, {
    shootId: shoot.id,
    kind: 'take',
  });

  await expect(getButton(page, 'taste')).toBeVisible();
  await selectTab(page, 'Captions');
  await expect(getStyleOption(page, 'Karaoke')).toBeChecked();
});

test('a new shoot inherits the last caption style', async ({page, owner}) => {
  const firstShoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectCaptionStyle(page, 'Karaoke');
  await getSavedEdit(page, owner, firstShoot);

  await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Captions');

  await expect(getStyleOption(page, 'Karaoke')).toBeChecked();
});
