const {getButton, pressButton} = require('./support/controls');
const {
  SHORT_FOOTAGE,
  createSpokenFootage,
  exportVideo,
  getStage,
  openEditor,
  openSentenceMenu,
} = require('./support/editor');
const {
  HIGHLIGHT_COLOR,
  countCaptionedWords,
  downloadLatestRender,
  listMeanColors,
  transcribeVideo,
} = require('./support/exportedVideo');
const {BRAND, expect, test} = require('./support/fixtures');
const {captureScreen} = require('./support/screens');

const MIN_FRAME_BRIGHTNESS = 100;

/** Plays the preview until it shows `lastText`, and resolves with all the text that it showed. */
const playPreviewUntil = async (page, lastText) => {
  const shownTexts = await getStage(page).evaluateHandle(stage => {
    const texts = [];
    new MutationObserver(() => texts.push(stage.textContent)).observe(stage, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  const getShownText = () => shownTexts.evaluate(texts => texts.join(' '));
  await pressButton(page, 'Play');
  await expect.poll(getShownText).toContain(lastText);
  return getShownText();
};

const listPlayedRangesMs = page =>
  page
    .getByTestId('preview-main')
    .locator('video')
    .evaluateAll(videos =>
      videos.flatMap(({played}) =>
        Array.from({length: played.length}, (_, index) => [
          1000 * played.start(index),
          1000 * played.end(index),
        ]),
      ),
    );

test('acceptance check 5: word deletion', async ({page, owner}) => {
  await owner.callApi('PUT', '/brand', {...BRAND, colors: [HIGHLIGHT_COLOR]});
  const shoot = await openEditor(page, owner);
  const {words} = await owner.callApi('GET', `/shoots/${shoot.id}/transcript`);
  const isPlayed = (text, ranges) => {
    const {startMs, endMs} = words.find(word => word.text === text);
    return ranges.some(([start, end]) => start <= startMs && endMs <= end);
  };

  await pressButton(page, 'taste');
  await expect(getButton(page, 'taste, cut')).toBeVisible();

  await test.step('the preview omits the word', async () => {
    const shownText = await playPreviewUntil(page, 'starter');
    expect(shownText).toContain('every');
    expect(shownText).not.toContain('taste');
    const playedRanges = await listPlayedRangesMs(page);
    expect(isPlayed('loaf', playedRanges)).toBe(true);
    expect(isPlayed('taste', playedRanges)).toBe(false);
  });

  await exportVideo(page);
  const videoPath = await downloadLatestRender(owner, shoot);

  await test.step('the exported audio omits the word', () => {
    const heardText = transcribeVideo(videoPath);
    expect(heardText).toContain('one of them');
    expect(heardText).not.toContain('taste');
  });
  await test.step('the exported captions have one word fewer', () => {
    const autoCutWordCount = words.filter(word => !word.cutReason).length;
    expect(countCaptionedWords(videoPath)).toBe(autoCutWordCount - 1);
  });
  await test.step('no exported frame is black', () => {
    const brightnesses = listMeanColors(videoPath).map(color =>
      Math.max(...color),
    );
    expect(Math.min(...brightnesses)).toBeGreaterThan(MIN_FRAME_BRIGHTNESS);
  });
});

test('a corrected word appears in the captions', async ({page, owner}) => {
  await openEditor(page, owner, createSpokenFootage());
  await openSentenceMenu(page, 'This loaf');
  await captureScreen(page, 'editor-sentence-menu');
  await pressButton(page, 'Correct a word');
  await getButton(page.getByRole('dialog'), 'loaf').click();

  await page.getByLabel('Caption text').fill('boule');
  await captureScreen(page, 'editor-correct-word');
  await pressButton(page, 'Done');

  await expect(getStage(page)).toContainText('boule');
});

test('holding a word focuses its caption text', async ({page, owner}) => {
  await openEditor(page, owner, createSpokenFootage());

  await getButton(page, 'loaf').hover();
  await page.mouse.down();

  await expect(page.getByLabel('Caption text')).toBeFocused();
});

test('footage without speech plays whole and says why', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);

  await expect(
    page.getByText('No English speech was recognised'),
  ).toBeVisible();
  await expect(page.getByTestId('preview-time')).toHaveText('0:00 / 0:05');
  await captureScreen(page, 'editor-no-speech');
});
