const {expect, test} = require('@playwright/test');

const {getButton, pressButton} = require('./controls');
const {createShootWithFootage, getDemoPath} = require('./footage');
const {runFfmpeg} = require('./previewFrames');

const EXPORT_TIMEOUT_MS = 180_000;
const FILMSTRIP_POINTS_PER_SECOND = 48;
const FIRST_SENTENCE_SECONDS = '4.3';
// Five seconds without speech, which is quick to ingest and to export.
const SHORT_FOOTAGE = {takePath: getDemoPath('loaf.mp4')};

/** Returns footage options with a small copy of the demo take's first sentence. */
const createSpokenFootage = () => {
  const takePath = test.info().outputPath('sentence.mp4');
  const input = ['-t', FIRST_SENTENCE_SECONDS, '-i', getDemoPath('take.mp4')];
  runFfmpeg([...input, '-s', '360x640', '-preset', 'ultrafast', takePath]);
  return {takePath};
};

const getStage = page =>
  page.getByTestId('preview-stage').filter({visible: true});

/** Creates the demo shoot, opens it in the editor and resolves with it. */
const openEditor = async (page, owner, footageOptions) => {
  const shoot = await createShootWithFootage(owner, footageOptions);
  await page.goto(`/shoots/${shoot.id}/editor`);
  await expect(getButton(page, 'Play')).toBeEnabled();
  return shoot;
};

const openSentenceMenu = (page, text) =>
  page
    .getByRole('button', {name: `Options for “${text}`})
    .first()
    .click();

const getCenter = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

const dragPointer = async (page, start, end) => {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 12});
  await page.mouse.up();
};

/** Drags the slider from its middle to `ratio` of its length. */
const dragSlider = async (page, name, ratio) => {
  const slider = page.getByRole('slider', {name});
  await slider.scrollIntoViewIfNeeded();
  const {x, width} = await slider.boundingBox();
  const center = await getCenter(slider);
  await dragPointer(page, center, {...center, x: x + ratio * width});
};

/** Returns the point of the filmstrip's main track at `seconds`. */
const getTimelinePoint = async (page, seconds) => {
  const {x, y, height} = await page
    .getByRole('slider', {name: 'Timeline'})
    .boundingBox();
  return {x: x + seconds * FILMSTRIP_POINTS_PER_SECOND, y: y + height / 2};
};

/** Taps along the filmstrip until the playhead is at `seconds`. */
const seekFilmstrip = (page, seconds) =>
  expect(async () => {
    const {width} = page.viewportSize();
    const {x, y} = await getTimelinePoint(page, seconds);
    await page.mouse.click(Math.min(Math.max(x, 1), width - 1), y);
    expect(Math.abs(x - width / 2)).toBeLessThan(2);
  }).toPass({intervals: [200], timeout: 30_000});

/** Resolves with the Edit on the server, once the editor has saved. */
const getSavedEdit = async (page, owner, shoot) => {
  await expect(getButton(page, 'Saved')).toBeVisible();
  return (await owner.callApi('GET', `/shoots/${shoot.id}/edit`)).content;
};

const exportVideo = async page => {
  await pressButton(page, 'Export · 2 credits');
  await waitForExport(page);
};

const waitForExport = page =>
  expect(page.getByRole('heading', {name: 'Your video is ready'})).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });

module.exports = {
  EXPORT_TIMEOUT_MS,
  FILMSTRIP_POINTS_PER_SECOND,
  SHORT_FOOTAGE,
  createSpokenFootage,
  dragPointer,
  dragSlider,
  exportVideo,
  getCenter,
  getSavedEdit,
  getStage,
  getTimelinePoint,
  openEditor,
  openSentenceMenu,
  seekFilmstrip,
  waitForExport,
};
