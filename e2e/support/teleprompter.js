const {DEMO, createPlannedShoot} = require('./footage');

// Short enough for one displayed line in every text size, so a line is always two words.
const WORDS_PER_LINE = 2;
const SHORT_WORDS = DEMO.scriptLines
  .join(' ')
  .split(' ')
  .filter(word => word.length <= 6);
const TWO_WORD_SCRIPT = Array.from({length: 70}, (_, lineIndex) =>
  [0, 1]
    .map(offset => SHORT_WORDS[(2 * lineIndex + offset) % SHORT_WORDS.length])
    .join(' '),
).join('\n');

/** Defines `getScrollPosition()` in the page: the fractional index of the line at the marker. */
const definePositionReader = () => {
  window.getScrollPosition = () => {
    const lines = document.querySelectorAll('[data-testid^="script-line-"]');
    const line = lines[Math.floor(lines.length / 2)];
    const lineIndex = Number(line.dataset.testid.split('-').at(-1));
    const row = new DOMMatrix(line.style.transform).m42 / line.offsetHeight;
    return lineIndex + 1 - row;
  };
};

const openTeleprompter = async (page, owner, script = TWO_WORD_SCRIPT) => {
  const shootId = await createPlannedShoot(owner, {script});
  await page.addInitScript(definePositionReader);
  await page.goto(`/shoots/${shootId}/recorder`);
  return shootId;
};

const getScrollPosition = page =>
  page.evaluate(() => window.getScrollPosition());

/** Logs the position at each animation frame. */
const startScrollLog = page =>
  page.evaluate(() => {
    window.scrollLog = [];
    const logFrame = timestampMs => {
      window.scrollLog.push({
        timestampMs,
        position: window.getScrollPosition(),
      });
      requestAnimationFrame(logFrame);
    };
    requestAnimationFrame(logFrame);
  });

const drainScrollLog = page => page.evaluate(() => window.scrollLog.splice(0));

const listSteps = samples =>
  samples.slice(1).map((sample, index) => ({
    wordCount: (sample.position - samples[index].position) * WORDS_PER_LINE,
    minutes: (sample.timestampMs - samples[index].timestampMs) / 60_000,
  }));

// The median is unaffected by dropped frames.
const getMedianPaceWpm = samples => {
  const paces = listSteps(samples)
    .map(step => step.wordCount / step.minutes)
    .sort((first, second) => first - second);
  return paces[Math.floor(paces.length / 2)];
};

/** Lists the steps that go backwards, or further than `paceWpm` allows in three of the longest frames. */
const listJumps = (samples, paceWpm) => {
  const steps = listSteps(samples);
  const maxWordCount =
    3 * paceWpm * Math.max(...steps.map(step => step.minutes));
  return steps.filter(
    ({wordCount}) => wordCount < -0.001 || wordCount > maxWordCount,
  );
};

module.exports = {
  drainScrollLog,
  getMedianPaceWpm,
  getScrollPosition,
  listJumps,
  openTeleprompter,
  startScrollLog,
};
