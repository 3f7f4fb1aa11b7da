const {
  createCaptureOptions,
  startRecording,
  waitForTimer,
} = require('./support/camera');
const {expect, test} = require('./support/fixtures');
const {DEMO, createPlannedShoot} = require('./support/footage');
const {captureScreen} = require('./support/screens');

const WORD_COUNT = 140;
const DEMO_WORDS = DEMO.scriptLines.join(' ').split(' ');
const SCRIPT = Array.from(
  {length: WORD_COUNT},
  (_, index) => DEMO_WORDS[index % DEMO_WORDS.length],
).join(' ');

test.use(createCaptureOptions({volume: 1}));

const getScript = page => page.getByTestId('script-band-0');

const getOffset = page =>
  getScript(page).evaluate(
    element => -new DOMMatrix(element.style.transform).m42,
  );

const openRecorder = async (page, owner) => {
  const shootId = await createPlannedShoot(owner, {script: SCRIPT});
  await page.goto(`/shoots/${shootId}/recorder`);
  return shootId;
};

/** Logs the fraction of the script that has scrolled by, at each animation frame. */
const startScrollLog = page =>
  getScript(page).evaluate(element => {
    window.scrollLog = [];
    const logFrame = timestampMs => {
      const fraction =
        -new DOMMatrix(element.style.transform).m42 / element.offsetHeight;
      window.scrollLog.push({timestampMs, fraction});
      requestAnimationFrame(logFrame);
    };
    requestAnimationFrame(logFrame);
  });

const drainScrollLog = page => page.evaluate(() => window.scrollLog.splice(0));

const listSteps = samples =>
  samples.slice(1).map((sample, index) => ({
    wordCount: (sample.fraction - samples[index].fraction) * WORD_COUNT,
    minutes: (sample.timestampMs - samples[index].timestampMs) / 60_000,
  }));

// The median is unaffected by dropped frames.
const getMedianPaceWpm = samples => {
  const paces = listSteps(samples)
    .map(step => step.wordCount / step.minutes)
    .sort((first, second) => first - second);
  return paces[Math.floor(paces.length / 2)];
};

const dragPaceSlider = async (page, fromWpm, toWpm) => {
  const {x, y, width, height} = await page
    .getByRole('slider', {name: 'Teleprompter pace'})
    .boundingBox();
  const getPosition = paceWpm => x + (width * (paceWpm - 80)) / 140;
  await page.mouse.move(getPosition(fromWpm), y + height / 2);
  await page.mouse.down();
  for (let paceWpm = fromWpm; paceWpm <= 220; paceWpm += 2) {
    await page.mouse.move(getPosition(paceWpm), y + height / 2);
    if (await page.getByText(`${toWpm} wpm`).isVisible()) {
      break;
    }
  }
  await page.mouse.up();
};

test('acceptance check 3: steady teleprompter', async ({page, owner}) => {
  const shootId = await openRecorder(page, owner);
  await startRecording(page);
  await startScrollLog(page);

  await waitForTimer(page, 15);
  const samplesBefore = await drainScrollLog(page);
  await dragPaceSlider(page, 140, 180);
  await waitForTimer(page, 30);
  const samplesAfter = await drainScrollLog(page);

  expect(getMedianPaceWpm(samplesBefore)).toBeCloseTo(140, -1);
  expect(getMedianPaceWpm(samplesAfter)).toBeCloseTo(180, -1);
  const steps = listSteps([...samplesBefore, ...samplesAfter]);
  const wordCounts = steps.map(step => step.wordCount);
  const longestFrameMinutes = Math.max(...steps.map(step => step.minutes));
  expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...wordCounts)).toBeLessThan(3 * longestFrameMinutes * 180);
  await expect
    .poll(
      async () => (await owner.callApi('GET', `/shoots/${shootId}`)).paceWpm,
    )
    .toBe(180);
});

for (const [sizeName, tapCount] of [
  ['largest', 2],
  ['smallest', 3],
]) {
  test(`140 words scroll at 140 wpm in the ${sizeName} text size`, async ({
    page,
    owner,
  }) => {
    await openRecorder(page, owner);
    for (let index = 0; index < tapCount; index++) {
      await page.getByRole('button', {name: 'Text size'}).click();
    }
    await startRecording(page);
    await startScrollLog(page);

    await waitForTimer(page, 3);

    expect(getMedianPaceWpm(await drainScrollLog(page))).toBeCloseTo(140, -1);
    await captureScreen(page, `recorder-${sizeName}-text`);
  });
}

test('the text continues from where it was dragged back to', async ({
  page,
  owner,
}) => {
  await openRecorder(page, owner);
  await startRecording(page);
  await waitForTimer(page, 6);
  await page.getByRole('button', {name: 'Pause the text'}).click();
  await captureScreen(page, 'recorder-paused');
  const pausedOffset = await getOffset(page);

  await page.mouse.move(195, 100);
  await page.mouse.down();
  await page.mouse.move(195, 190, {steps: 10});
  await page.mouse.up();
  await dragPaceSlider(page, 140, 180);
  const releaseOffset = await getOffset(page);
  await startScrollLog(page);
  await page.getByRole('button', {name: 'Resume the text'}).click();
  await expect.poll(() => getOffset(page)).toBeGreaterThan(pausedOffset);

  const {height} = await getScript(page).boundingBox();
  const offsets = (await drainScrollLog(page)).map(
    sample => sample.fraction * height,
  );
  expect(pausedOffset - releaseOffset).toBeGreaterThan(60);
  expect(offsets.find(offset => offset > releaseOffset + 1)).toBeLessThan(
    releaseOffset + 30,
  );
});
