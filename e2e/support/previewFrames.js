const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const {PNG} = require('pngjs');

// Compression and scaling change thin lines by up to about this much.
const CHANNEL_TOLERANCE = 48;
const MAX_UNMATCHED_PIXEL_COUNT = 20;
// A margin of this width is not compared, which also leaves out the preview's rounded corners.
const MAX_RADIUS_PX = 8;
const CHANNELS = [0, 1, 2];

const runFfmpeg = args =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);

const readVideoFrame = (videoPath, frame, {width, height}) => {
  const filters = `select=eq(n\\,${frame}),scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`;
  const imagePath = `${videoPath}.${frame}.png`;
  runFfmpeg(['-i', videoPath, '-vf', filters, '-frames:v', '1', imagePath]);
  return PNG.sync.read(fs.readFileSync(imagePath));
};

const readChannel = ({data, width}, x, y, channel) =>
  data[4 * (y * width + x) + channel];

/** An anti-aliased edge blends its neighbours, so each channel may lie anywhere in their range. */
const hasSimilarColorNear = (image, other, {x, y}, radius) =>
  CHANNELS.every(channel => {
    const nearValues = [];
    for (let otherY = y - radius; otherY <= y + radius; otherY += 1) {
      for (let otherX = x - radius; otherX <= x + radius; otherX += 1) {
        nearValues.push(readChannel(other, otherX, otherY, channel));
      }
    }
    const value = readChannel(image, x, y, channel);
    return (
      Math.min(...nearValues) - CHANNEL_TOLERANCE <= value &&
      value <= Math.max(...nearValues) + CHANNEL_TOLERANCE
    );
  });

const listInnerPoints = ({width, height}) => {
  const points = [];
  for (let y = MAX_RADIUS_PX; y < height - MAX_RADIUS_PX; y += 1) {
    for (let x = MAX_RADIUS_PX; x < width - MAX_RADIUS_PX; x += 1) {
      points.push({x, y});
    }
  }
  return points;
};

/**
 * Returns how far apart two images of one size draw things, as a ratio of the width: the smallest
 * radius within which nearly every pixel of each has a similar colour in the other.
 */
const measureDisplacement = (first, second) => {
  let unmatchedPoints = listInnerPoints(first);
  for (let radius = 0; radius <= MAX_RADIUS_PX; radius += 1) {
    unmatchedPoints = unmatchedPoints.filter(
      point =>
        !hasSimilarColorNear(first, second, point, radius) ||
        !hasSimilarColorNear(second, first, point, radius),
    );
    if (unmatchedPoints.length <= MAX_UNMATCHED_PIXEL_COUNT) {
      return radius / first.width;
    }
  }
  return Infinity;
};

/** Returns the largest difference between the two images' means of a channel. */
const measureColorShift = (first, second) => {
  const points = listInnerPoints(first);
  const getMean = (image, channel) =>
    points.reduce((sum, {x, y}) => sum + readChannel(image, x, y, channel), 0) /
    points.length;
  return Math.max(
    ...CHANNELS.map(channel =>
      Math.abs(getMean(first, channel) - getMean(second, channel)),
    ),
  );
};

/** Waits until every player has made its first seek and is not in another. */
const waitForPlayers = page =>
  page.waitForFunction(() => {
    const videos = [
      ...document.querySelectorAll('[data-testid=preview-stage] video'),
    ];
    return (
      videos.length > 0 &&
      videos.every(video => video.currentTime > 0 && !video.seeking)
    );
  });

const seekPreview = async (page, frame, frameCount) => {
  const {x, y, width, height} = await page
    .getByRole('slider', {name: 'Position in the video'})
    .boundingBox();
  await page.mouse.click(
    x + (width * frame) / (frameCount - 1),
    y + height / 2,
  );
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await waitForPlayers(page);
};

const readPngColor = (pngBytes, {x, y}) => {
  const image = PNG.sync.read(pngBytes);
  return CHANNELS.map(channel =>
    readChannel(image, Math.round(x), Math.round(y), channel),
  );
};

/** Returns the [red, green, blue] that the page shows at `point`. */
const readPaintedColor = async (page, point) =>
  readPngColor(await page.screenshot(), point);

/** Returns the [red, green, blue] at `point` in each frame that Chromium painted during `runAction`. */
const recordPaintedColors = async (page, point, runAction) => {
  const session = await page.context().newCDPSession(page);
  const frames = [];
  session.on('Page.screencastFrame', ({data, metadata, sessionId}) => {
    frames.push({data, timestamp: metadata.timestamp});
    session.send('Page.screencastFrameAck', {sessionId});
  });
  await session.send('Page.startScreencast', {format: 'png'});
  await runAction();
  await session.send('Page.stopScreencast');
  return frames
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(frame => readPngColor(Buffer.from(frame.data, 'base64'), point));
};

module.exports = {
  measureColorShift,
  measureDisplacement,
  readPaintedColor,
  readVideoFrame,
  recordPaintedColors,
  runFfmpeg,
  seekPreview,
  waitForPlayers,
};
