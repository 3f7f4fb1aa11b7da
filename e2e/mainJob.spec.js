const {getButton, pressButton} = require('./support/controls');
const {exportVideo} = require('./support/editor');
const {expect, test} = require('./support/fixtures');
const {getDemoPath} = require('./support/footage');
const {pickFiles} = require('./support/shoots');
const {createEmail, signIn} = require('./support/signIn');

test('a newcomer turns an imported clip into a finished video', async ({
  page,
}) => {
  await test.step('sign in and set up the brand', async () => {
    await page.goto('/');
    await signIn(page, createEmail());
    await page.getByLabel('Business name').fill('Rye & Rise');
    await page.getByLabel('What you do').fill('Neighbourhood bakery');
    await pressButton(page, 'Continue');
    await pickFiles(page, 'Add logo', getDemoPath('logo.png'));
    await page.getByText('logo.png').waitFor();
    await pressButton(page, 'Save brand');
  });

  await test.step('import a clip and cut a word', async () => {
    await pressButton(page, 'New shoot');
    await pickFiles(page, 'Import', getDemoPath('take.mp4'));
    await getButton(page, 'Edit').click({timeout: 120_000});
    await pressButton(page, 'taste');
  });

  await exportVideo(page);
  await pressButton(page, 'Play');

  const video = page.locator('video').filter({visible: true});
  await expect(video).toHaveJSProperty('videoWidth', 1080);
  await expect(video).toHaveJSProperty('videoHeight', 1920);
  await expect(video).not.toHaveJSProperty('currentTime', 0);
});
