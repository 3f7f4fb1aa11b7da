const {getButton, exportVideo} = require('./support/editor');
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
    await getButton(page, 'Continue').click();
    await pickFiles(page, 'Add logo', getDemoPath('logo.png'));
    await page.getByText('logo.png').waitFor();
    await getButton(page, 'Save brand').click();
  });

  await test.step('import a clip and cut a word', async () => {
    await getButton(page, 'New shoot').click();
    await pickFiles(page, 'Import', getDemoPath('take.mp4'));
    await getButton(page, 'Edit').click({timeout: 120_000});
    await getButton(page, 'taste').click();
  });

  await exportVideo(page);
  await getButton(page, 'Play').click();

  const video = page.locator('video').filter({visible: true});
  await expect(video).toHaveJSProperty('videoWidth', 1080);
  await expect(video).toHaveJSProperty('videoHeight', 1920);
  await expect(video).not.toHaveJSProperty('currentTime', 0);
});
