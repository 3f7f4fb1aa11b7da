const fs = require('node:fs');
const path = require('node:path');

const {getButton, pressButton} = require('./controls');
const {expect} = require('./fixtures');
const {getDemoPath} = require('./footage');

const SYNC_TIMEOUT_MS = 120_000;
const PART_URL = '**/dev/files/**';

const LONGEST_TITLE =
  'Why we get up at four every morning to bake the bread you will have at breakfast';

const getMediaPath = fileName => path.resolve(__dirname, 'media', fileName);

/** Presses the button `name`, and fills the photo library's stand-in with `files`. */
const pickFiles = async (page, name, files) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, name),
  ]);
  await chooser.setFiles(files);
};

/** A playable video of three upload parts: a short clip followed by an MP4 `free` box. */
const createThreePartVideo = () => {
  const freeBox = Buffer.alloc(11 * 1024 ** 2);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  const clip = fs.readFileSync(getDemoPath('loaf.mp4'));
  return {
    name: 'loaf.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.concat([clip, freeBox]),
  };
};

const listShoots = async ({callApi}) => (await callApi('GET', '/shoots')).items;

/** Asserts on the server's copy of a shoot, as soon as it matches. */
const pollShoot = ({callApi}, shootId) =>
  expect.poll(() => callApi('GET', `/shoots/${shootId}`), {
    timeout: SYNC_TIMEOUT_MS,
  });

const openPlan = async (page, shootId) => {
  await page.goto(`/shoots/${shootId}`);
  await expect(getButton(page, 'Import')).toBeVisible();
};

const openEmptyHome = async page => {
  await page.goto('/home');
  await expect(page.getByText('No shoots yet')).toBeVisible();
};

const setSlowestPace = async page => {
  const slider = page.getByRole('slider', {name: 'Teleprompter pace'});
  await slider.hover();
  const {x, y, height} = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, {steps: 4});
  await page.mouse.up();
};

const createShootWithPhoto = async (page, title) => {
  await pressButton(page, 'New shoot');
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await pressButton(page, 'Type or paste a script');
  await page.getByRole('textbox', {name: 'Script'}).fill('We open at seven.');
  await pressButton(page, 'Done');
  await pickFiles(page, 'Import', getDemoPath('logo.png'));
  await expect(getButton(page, /^logo.png/)).toBeVisible();
};

/** Asserts that the server has exactly the shoot that createShootWithPhoto made. */
const expectOneSyncedShoot = async (owner, title) => {
  await expect
    .poll(() => listShoots(owner), {timeout: SYNC_TIMEOUT_MS})
    .toMatchObject([{title, assetCount: 1}]);
  const [{id}] = await listShoots(owner);
  await pollShoot(owner, id).toMatchObject({
    script: 'We open at seven.',
    assets: [{state: 'ready'}],
  });
  expect(await listShoots(owner)).toHaveLength(1);
};

module.exports = {
  LONGEST_TITLE,
  PART_URL,
  createShootWithPhoto,
  createThreePartVideo,
  expectOneSyncedShoot,
  getMediaPath,
  listShoots,
  openEmptyHome,
  openPlan,
  pickFiles,
  pollShoot,
  setSlowestPace,
};
