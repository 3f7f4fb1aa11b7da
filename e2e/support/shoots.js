const fs = require('node:fs');
const path = require('node:path');

const {expect} = require('./fixtures');
const {getDemoPath} = require('./footage');

const PART_URL = '**/dev/files/**';

const getMediaPath = fileName => path.resolve(__dirname, 'media', fileName);

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const pressButton = (page, name) => getButton(page, name).click();

const selectTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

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
  expect.poll(() => callApi('GET', `/shoots/${shootId}`), {timeout: 120_000});

const openPlan = async (page, shootId) => {
  await page.goto(`/shoots/${shootId}`);
  await expect(getButton(page, 'Import')).toBeVisible();
};

module.exports = {
  PART_URL,
  createThreePartVideo,
  getButton,
  getMediaPath,
  listShoots,
  openPlan,
  pickFiles,
  pollShoot,
  pressButton,
  selectTab,
};
