const {randomUUID} = require('node:crypto');

const {
  SHORT_FOOTAGE,
  getButton,
  getSavedEdit,
  openEditor,
  openTab,
} = require('./support/editor');
const {expect, test} = require('./support/fixtures');
const {getDemoPath, uploadAsset} = require('./support/footage');
const {captureScreen} = require('./support/screens');

const getStyleOption = (page, name) => page.getByRole('radio', {name});

const selectCaptionStyle = async (page, name) => {
  await openTab(page, 'Captions');
  await getStyleOption(page, name).click();
};

test('acceptance check 6: edit survives leaving', async ({page, owner}) => {
  await openEditor(page, owner);
  await getButton(page, 'taste').click();

  await getButton(page, 'Back').click();
  await page.getByRole('button', {name: /^Edit( video)?$/}).click();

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
  await getButton(page, 'On phone').click();
  await captureScreen(page, 'editor-offline');
  await page.unrouteAll();

  expect((await getSavedEdit(page, owner, shoot)).captions.style).toBe(
    'karaoke',
  );
});

test('a conflict with another phone asks the owner', async ({page, owner}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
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
  await expect(
    page.getByRole('heading', {name: 'Edited on another phone'}),
  ).toBeVisible();
  await captureScreen(page, 'editor-conflict');
  await getButton(page, "Use the other phone's edit").click();

  await expect(getStyleOption(page, 'Boxed')).toBeChecked();
});

test("a new take's words appear and no change is lost", async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectCaptionStyle(page, 'Karaoke');
  await openTab(page, 'Words');

  await uploadAsset(owner, getDemoPath('take.mp4'), {
    shootId: shoot.id,
    kind: 'take',
  });

  await expect(getButton(page, 'taste')).toBeVisible();
  await openTab(page, 'Captions');
  await expect(getStyleOption(page, 'Karaoke')).toBeChecked();
});

test('a new shoot inherits the last caption style', async ({page, owner}) => {
  const firstShoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectCaptionStyle(page, 'Karaoke');
  await getSavedEdit(page, owner, firstShoot);

  await openEditor(page, owner, SHORT_FOOTAGE);
  await openTab(page, 'Captions');

  await expect(getStyleOption(page, 'Karaoke')).toBeChecked();
});
