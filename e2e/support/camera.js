const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {expect} = require('@playwright/test');

const {getDemoPath} = require('./footage');

const CAPTURE_DIRECTORY = path.resolve(__dirname, '../../.data/capture');

const convertTake = (fileName, options) => {
  const outputPath = path.join(CAPTURE_DIRECTORY, fileName);
  fs.mkdirSync(CAPTURE_DIRECTORY, {recursive: true});
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    getDemoPath('take.mp4'),
    ...options.split(' '),
    outputPath,
  ]);
  return outputPath;
};

/** Options for `test.use` that play the demo take into Chromium's camera and microphone. */
const createCaptureOptions = ({volume}) => ({
  launchOptions: [
    ({launchOptions}, provide) =>
      provide({
        ...launchOptions,
        args: [
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${convertTake('camera.y4m', '-t 3 -vf scale=360:640,fps=15')}`,
          `--use-file-for-fake-audio-capture=${convertTake('microphone.wav', `-af volume=${volume}`)}`,
        ],
      }),
    {scope: 'worker'},
  ],
});

const startRecording = async page => {
  await page.getByRole('button', {name: 'Start recording'}).click();
  await expect(
    page.getByRole('button', {name: 'Stop recording'}),
  ).toBeVisible();
};

const waitForTimer = (page, seconds) =>
  expect
    .poll(
      async () =>
        Number((await page.getByRole('timer').innerText()).split(':')[1]),
      {timeout: 60_000, intervals: [200]},
    )
    .toBeGreaterThanOrEqual(seconds);

const recordTake = async (page, seconds) => {
  await startRecording(page);
  await waitForTimer(page, seconds);
  await page.getByRole('button', {name: 'Stop recording'}).click();
};

module.exports = {
  createCaptureOptions,
  recordTake,
  startRecording,
  waitForTimer,
};
