const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {test} = require('@playwright/test');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const MAX_OUTPUT_BYTES = 200_000_000;

/** Downloads the shoot's latest render and resolves with its path. */
const downloadLatestRender = async (owner, shoot) => {
  const {latestRender} = await owner.callApi('GET', `/shoots/${shoot.id}`);
  const response = await fetch(latestRender.videoUrl);
  const videoPath = test.info().outputPath(`${latestRender.id}.mp4`);
  fs.writeFileSync(videoPath, Buffer.from(await response.arrayBuffer()));
  return videoPath;
};

/** Returns what the recogniser hears without a script, in lower case. */
const transcribeVideo = videoPath => {
  const output = execFileSync(
    'poetry',
    ['run', 'python', '-m', 'dev.cli', 'transcribe', videoPath],
    {cwd: SERVER_DIRECTORY},
  );
  return JSON.parse(output)
    .words.map(word => word.text.toLowerCase())
    .join(' ');
};

/** Returns the RGB bytes of each frame, after the FFmpeg `filter` and scaling. */
const readFrames = (videoPath, {filter = 'null', width, height}) => {
  const bytes = execFileSync(
    'ffmpeg',
    [
      ...['-v', 'error', '-i', videoPath],
      ...['-vf', `${filter},scale=${width}:${height}:flags=area`],
      ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
    ],
    {maxBuffer: MAX_OUTPUT_BYTES},
  );
  const frameSizeBytes = 3 * width * height;
  return Array.from({length: bytes.length / frameSizeBytes}, (_, index) =>
    bytes.subarray(index * frameSizeBytes, (index + 1) * frameSizeBytes),
  );
};

/** Returns the mean [red, green, blue] of each frame, or of the part that `filter` crops. */
const listMeanColors = (videoPath, filter) =>
  readFrames(videoPath, {filter, width: 1, height: 1}).map(frame => [...frame]);

const HIGHLIGHT_COLOR = '#FF66FF';
const CAPTION_AREA = {filter: 'crop=1080:480:0:960', width: 180, height: 80};
const MIN_PILL_MOVE_PX = 4;

const getMidpoint = values => (Math.min(...values) + Math.max(...values)) / 2;

/** Returns the centre of the box around the pixels that have HIGHLIGHT_COLOR, or null. */
const findHighlightCenter = frame => {
  const columns = [];
  const rows = [];
  for (let index = 0; index < frame.length / 3; index++) {
    if (frame[3 * index + 2] - frame[3 * index + 1] > 100) {
      columns.push(index % CAPTION_AREA.width);
      rows.push(Math.floor(index / CAPTION_AREA.width));
    }
  }
  return rows.length > 0
    ? {x: getMidpoint(columns), y: getMidpoint(rows)}
    : null;
};

/** Counts the captioned words by the moves of the pill, in a video of a HIGHLIGHT_COLOR brand. */
const countCaptionedWords = videoPath =>
  readFrames(videoPath, CAPTION_AREA)
    .map(findHighlightCenter)
    .filter(Boolean)
    .filter(({x, y}, index, centers) => {
      const previous = centers[index - 1];
      return (
        !previous ||
        Math.hypot(x - previous.x, y - previous.y) >= MIN_PILL_MOVE_PX
      );
    }).length;

module.exports = {
  HIGHLIGHT_COLOR,
  countCaptionedWords,
  downloadLatestRender,
  listMeanColors,
  transcribeVideo,
};
