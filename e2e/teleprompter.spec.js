const {
  createCaptureOptions,
  startRecording,
  waitForTimer,
} = require('./support/camera');
const {expect, test} = require('./support/fixtures');
const {DEMO} = require('./support/footage');
const {countReactCommits, getCommitCount} = require('./support/reactCommits');
const {captureScreen} = require('./support/screens');
const {
  drainScrollLog,
  getMedianPaceWpm,
  getScrollPosition,
  listJumps,
  openTeleprompter,
  startScrollLog,
} = require('./support/teleprompter');

test.use(createCaptureOptions({volume: 1}));

const dragPaceSlider = async (page, fromWpm, toWpm) => {
  const {x, y, width, height} = await page
    .getByRole('slider', {name: 'Teleprompter pace'})
    .boundingBox();
  const getSliderX = paceWpm => x + (width * (paceWpm - 80)) / 140;
  await page.mouse.move(getSliderX(fromWpm), y + height / 2);
  await page.mouse.down();
  for (let paceWpm = fromWpm; paceWpm <= 220; paceWpm += 2) {
    await page.mouse.move(getSliderX(paceWpm), y + height / 2);
    if (await page.getByText(`${toWpm} wpm`).isVisible()) {
      break;
    }
  }
  await page.mouse.up();
};

test('acceptance check 3: steady teleprompter', async ({page, owner}) => {
  const shootId = await openTeleprompter(page, owner);
  await startRecording(page);
  await startScrollLog(page);

  await waitForTimer(page, 10);
  const samplesBefore = await drainScrollLog(page);
  await dragPaceSlider(page, 140, 180);
  const samplesDuring = await drainScrollLog(page);
  await waitForTimer(page, 30);
  const samplesAfter = await drainScrollLog(page);

  expect(getMedianPaceWpm(samplesBefore)).toBeCloseTo(140, -1);
  expect(getMedianPaceWpm(samplesAfter)).toBeCloseTo(180, -1);
  expect(
    listJumps([...samplesBefore, ...samplesDuring, ...samplesAfter], 180),
  ).toEqual([]);
  await expect
    .poll(() => owner.callApi('GET', `/shoots/${shootId}`))
    .toMatchObject({paceWpm: 180});
});

for (const [sizeName, tapCount] of [
  ['largest', 2],
  ['smallest', 3],
]) {
  test(`the text scrolls at 140 wpm in the ${sizeName} size`, async ({
    page,
    owner,
  }) => {
    await openTeleprompter(page, owner);
    for (let index = 0; index < tapCount; index++) {
      await page.getByRole('button', {name: 'Text size'}).click();
    }
    await startRecording(page);
    await startScrollLog(page);

    await waitForTimer(page, 4);

    expect(getMedianPaceWpm(await drainScrollLog(page))).toBeCloseTo(140, -1);
    await captureScreen(page, `recorder-${sizeName}-text`);
  });
}

test('the text continues from where it was dragged back to', async ({
  page,
  owner,
}) => {
  await openTeleprompter(page, owner, DEMO.scriptLines.join('\n'));
  await startRecording(page);
  await waitForTimer(page, 6);
  await page.getByRole('button', {name: 'Pause the text'}).click();
  await captureScreen(page, 'recorder-paused');
  const pausedPosition = await getScrollPosition(page);

  await page.mouse.move(195, 100);
  await page.mouse.down();
  await page.mouse.move(195, 200, {steps: 10});
  await page.mouse.up();
  await dragPaceSlider(page, 140, 180);
  const releasePosition = await getScrollPosition(page);
  await startScrollLog(page);
  await page.getByRole('button', {name: 'Resume the text'}).click();
  await expect
    .poll(() => getScrollPosition(page))
    .toBeGreaterThan(pausedPosition);

  expect(pausedPosition - releasePosition).toBeGreaterThan(2);
  expect(listJumps(await drainScrollLog(page), 180)).toEqual([]);
});

test('scrolling does not render React on each frame', async ({page, owner}) => {
  await countReactCommits(page);
  await openTeleprompter(page, owner);
  await startRecording(page);
  await waitForTimer(page, 1);
  const initialCommitCount = await getCommitCount(page);
  await startScrollLog(page);

  await waitForTimer(page, 6);

  const commitCount = (await getCommitCount(page)) - initialCommitCount;
  const frameCount = (await drainScrollLog(page)).length;
  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThan(frameCount / 3);
});
