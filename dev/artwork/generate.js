// Redraws the demo footage and the app's pictures. Needs an FFmpeg with flite and librsvg.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {scriptLines} = require('../../server/dev/demo/content.json');
const {drawAppIcon, drawAppMark} = require('./appIcon');
const {COOL_PALETTE, drawPresenter} = require('./presenter');
const {drawDemoLogo, drawOven, drawPlate} = require('./scenes');

const MEDIA_DIRECTORY = 'server/dev/demo/media';
const FRAME_RATE = 30;
const SAMPLE_RATE = 48000;
const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAME_RATE;
const PCM_OPTIONS = `-f s16le -ar ${SAMPLE_RATE} -ac 1`.split(' ');
const VIDEO_OPTIONS =
  '-vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709 -color_primaries bt709 -color_trc bt709 -c:v libx264 -preset veryfast -crf 27 -g 60 -b:a 64k -movflags +faststart'.split(
    ' ',
  );
const BROLL_FRAME_COUNT = 5 * FRAME_RATE;
const OPEN_MOUTH_RMS = 7000;

// The second line is abandoned and retaken, and two pauses are long.
const UTTERANCES = [
  {text: scriptLines[0], pauseSeconds: 0.1},
  {text: 'On day one we feed the', pauseSeconds: 0.25},
  {text: scriptLines[1], pauseSeconds: 1.8},
  {text: scriptLines[2], pauseSeconds: 0.1},
  {text: scriptLines[3], pauseSeconds: 1.5},
  {text: scriptLines[4], pauseSeconds: 0.2},
];

const scratchDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'artwork-'));

const runFfmpeg = args =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);

const synthesizeSpeech = ({text, pauseSeconds}) =>
  runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    `flite=voice=slt:text='${text}',apad=pad_dur=${pauseSeconds}`,
    ...PCM_OPTIONS,
    '-',
  ]);

const writeImage = (outputPath, svg, filter = 'null') => {
  const svgPath = path.join(scratchDirectory, 'image.svg');
  fs.writeFileSync(svgPath, svg);
  runFfmpeg(['-i', svgPath, '-vf', filter, '-q:v', '3', outputPath]);
};

const writeVideo = (name, frameCount, drawFrame, audioInput = []) => {
  for (let index = 0; index < frameCount; index++) {
    fs.writeFileSync(
      path.join(scratchDirectory, `${name}${index}.svg`),
      drawFrame(index),
    );
  }
  const framePattern = path.join(scratchDirectory, `${name}%d.svg`);
  runFfmpeg([
    '-framerate',
    `${FRAME_RATE}`,
    '-i',
    framePattern,
    ...audioInput,
    ...VIDEO_OPTIONS,
    `${MEDIA_DIRECTORY}/${name}.mp4`,
  ]);
};

const writeTake = () => {
  const pcm = Buffer.concat(UTTERANCES.map(synthesizeSpeech));
  const pcmPath = path.join(scratchDirectory, 'speech.pcm');
  fs.writeFileSync(pcmPath, pcm);
  const samples = new Int16Array(pcm.buffer, pcm.byteOffset, pcm.length / 2);
  const drawFrame = index => {
    const frameSamples = samples.subarray(
      index * SAMPLES_PER_FRAME,
      (index + 1) * SAMPLES_PER_FRAME,
    );
    const rms = Math.hypot(...frameSamples) / Math.sqrt(SAMPLES_PER_FRAME);
    return drawPresenter({
      seconds: index / FRAME_RATE,
      mouthOpening: Math.min(1, rms / OPEN_MOUTH_RMS),
    });
  };
  writeVideo(
    'take',
    Math.floor(samples.length / SAMPLES_PER_FRAME),
    drawFrame,
    [...PCM_OPTIONS, '-i', pcmPath],
  );
};

writeImage('assets/icon.png', drawAppIcon(), 'format=rgb24');
writeImage('assets/mark.png', drawAppMark());
writeImage('assets/presenter-warm.jpg', drawPresenter(), 'scale=540:-1');
writeImage(
  'assets/presenter-cool.jpg',
  drawPresenter({palette: COOL_PALETTE}),
  'scale=540:-1',
);
writeImage('assets/loaf.jpg', drawPlate(), 'scale=540:-1');
writeImage(`${MEDIA_DIRECTORY}/logo.png`, drawDemoLogo());
writeVideo('loaf', BROLL_FRAME_COUNT, index => drawPlate(index / FRAME_RATE));
writeVideo('oven', BROLL_FRAME_COUNT, index => drawOven(index / FRAME_RATE));
writeTake();
fs.rmSync(scratchDirectory, {recursive: true});
