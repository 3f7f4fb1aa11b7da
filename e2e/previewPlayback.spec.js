const {randomUUID} = require('node:crypto');

const {getButton, pressButton} = require('./support/controls');
const {setCredits} = require('./support/credits');
const {expect, test} = require('./support/fixtures');
const {getDemoPath, uploadAsset} = require('./support/footage');
const {
  readPaintedColor,
  recordPaintedColors,
  runFfmpeg,
  seekPreview,
  waitForPlayers,
} = require('./support/previewFrames');
const {countReactCommits, getCommitCount} = require('./support/reactCommits');
const {captureScreen} = require('./support/screens');

// Red identifies the take, and green rises with time, so a colour names a frame.
const TAKES = [
  {size: '180x320', red: 220},
  {size: '320x180', red: 130},
  {size: '240x240', red: 40},
];
const BLUE = 200;
const GREEN = {first: 40, step: 6};
const FRAMES_PER_TAKE = 30;
// Compression shifts each colour a little.
const COLOR_TOLERANCE = 30;
const FRAME_TOLERANCE = 0.75;

/** Returns the output frame that a colour names, or null for a colour of no take. */
const decodeFrame = ([red, green, blue]) => {
  const takeIndex = TAKES.findIndex(
    take => Math.hypot(take.red - red, BLUE - blue) < COLOR_TOLERANCE,
  );
  return takeIndex === -1
    ? null
    : takeIndex * FRAMES_PER_TAKE + (green - GREEN.first) / GREEN.step;
};

const createShoot = async (owner, fields) => {
  const shootId = randomUUID();
  await owner.callApi('PUT', `/shoots/${shootId}`, {
    title: 'Opening day',
    ...fields,
  });
  return shootId;
};

const createShootWithTakes = async (owner, takes) => {
  const shootId = await createShoot(owner);
  for (const {size, red} of takes) {
    const takePath = test.info().outputPath(`${size}.mp4`);
    const source = `color=s=${size}:r=30:d=1,format=gbrp,geq=r=${red}:g=${GREEN.first}+${GREEN.step}*N:b=${BLUE}`;
    runFfmpeg([
      '-f',
      'lavfi',
      '-i',
      source,
      '-pix_fmt',
      'yuv420p',
      '-colorspace',
      'smpte170m',
      takePath,
    ]);
    await uploadAsset(owner, takePath, {shootId});
  }
  return shootId;
};

const openLoadedEditor = async (page, shootId) => {
  await page.goto(`/shoots/${shootId}/editor`);
  await waitForPlayers(page);
};

/** Returns a point of the preview that no graphic covers. */
const getFootagePoint = async page => {
  const {x, y, width, height} = await page
    .getByTestId('preview-stage')
    .boundingBox();
  return {x: x + 0.9 * width, y: y + 0.9 * height};
};

const playToEnd = async (page, duration) => {
  await pressButton(page, 'Play');
  await expect(page.getByTestId('preview-time')).toHaveText(
    `${duration} / ${duration}`,
  );
  await expect(getButton(page, 'Play')).toBeVisible();
};

test('takes of different sizes join with no stale or blank frame', async ({
  page,
  owner,
}) => {
  await openLoadedEditor(page, await createShootWithTakes(owner, TAKES));

  const colors = await recordPaintedColors(
    page,
    await getFootagePoint(page),
    () => playToEnd(page, '0:03'),
  );

  const frames = colors.map(decodeFrame);
  const staleFrames = frames.filter(
    (frame, index) => frame < frames[index - 1] - FRAME_TOLERANCE,
  );
  expect(frames).not.toContain(null);
  expect(staleFrames).toEqual([]);
  expect(frames.at(-1)).toBeGreaterThan(FRAMES_PER_TAKE);
});

test('one paused seek shows its frame, also in another take', async ({
  page,
  owner,
}) => {
  await openLoadedEditor(page, await createShootWithTakes(owner, TAKES));
  const point = await getFootagePoint(page);

  for (const frame of [20, 50, 80, 10, 70, 40]) {
    await seekPreview(page, frame, TAKES.length * FRAMES_PER_TAKE);

    const getFrameError = async () =>
      Math.abs(decodeFrame(await readPaintedColor(page, point)) - frame);
    await expect
      .poll(getFrameError, `frame=${frame}`)
      .toBeLessThan(FRAME_TOLERANCE);
  }
});

test('playing does not render React on each frame', async ({page, owner}) => {
  await countReactCommits(page);
  await openLoadedEditor(page, await createShootWithTakes(owner, TAKES));
  const initialCommitCount = await getCommitCount(page);

  await playToEnd(page, '0:03');

  const commitCount = (await getCommitCount(page)) - initialCommitCount;
  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThan((TAKES.length * FRAMES_PER_TAKE) / 3);
});

test('a recap plays its photos to the end, also in full screen', async ({
  page,
  owner,
}) => {
  const shootId = await createShoot(owner, {isRecap: true});
  await uploadAsset(owner, getDemoPath('logo.png'), {
    shootId,
    kind: 'photo',
    role: 'broll',
    mime: 'image/png',
  });
  await page.goto(`/shoots/${shootId}/editor`);
  await pressButton(page, 'Full screen');

  await playToEnd(page, '0:03');

  await expect(
    page.getByRole('slider', {name: 'Position in the video'}),
  ).toHaveAttribute('aria-valuenow', '3');
  await captureScreen(page, 'preview-full-screen');
});

test('a failed proxy download offers Retry', async ({page, owner}) => {
  const shootId = await createShootWithTakes(owner, TAKES.slice(0, 1));
  const proxyRoute = new Promise(resolve => page.route(/proxy\.mp4/, resolve));
  await page.goto(`/shoots/${shootId}/editor`);
  await expect(page.getByText('Preparing preview')).toBeVisible();
  await captureScreen(page, 'preview-preparing');

  await page.route(/proxy\.mp4/, route => route.abort());
  await (await proxyRoute).abort();
  await expect(page.getByText("The preview didn't load")).toBeVisible();
  await captureScreen(page, 'preview-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await playToEnd(page, '0:01');
});

test('the players are released while another screen is in front', async ({
  page,
  owner,
}) => {
  await setCredits(owner, 0);
  await openLoadedEditor(
    page,
    await createShootWithTakes(owner, TAKES.slice(0, 1)),
  );

  await page
    .getByRole('button', {name: /^Export/})
    .last()
    .click();

  await expect(page).toHaveURL(/plans/);
  await expect(page.locator('video')).toHaveCount(0);
});
