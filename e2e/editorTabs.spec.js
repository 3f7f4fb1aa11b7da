const {getButton, pressButton, selectTab} = require('./support/controls');
const {
  FILMSTRIP_POINTS_PER_SECOND,
  SHORT_FOOTAGE,
  dragPointer,
  dragSlider,
  exportVideo,
  getCenter,
  getSavedEdit,
  getStage,
  getTimelinePoint,
  openEditor,
} = require('./support/editor');
const {
  downloadLatestRender,
  listMeanColors,
} = require('./support/exportedVideo');
const {expect, test} = require('./support/fixtures');
const {getDemoPath, uploadAsset} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {pickFiles} = require('./support/shoots');

const HANDLE_OFFSET = 5;

const getSelectedRange = page => page.getByRole('img', {name: /, selected$/});

const dragTrimHandle = async (page, edge, offsetSeconds) => {
  const {x, y, width, height} = await getSelectedRange(page).boundingBox();
  const handle = {
    x: edge === 'start' ? x - HANDLE_OFFSET : x + width + HANDLE_OFFSET,
    y: y + height / 2,
  };
  await dragPointer(page, handle, {
    ...handle,
    x: handle.x + offsetSeconds * FILMSTRIP_POINTS_PER_SECOND,
  });
};

const getTrayClip = (page, fileName) =>
  getButton(page, `Add ${fileName} at the playhead`);

/** Returns the height of a layer's picture as a share of the frame's. */
const getPictureHeightRatio = async (page, layerTestId) => {
  const picture = await page
    .getByTestId(layerTestId)
    .locator('img')
    .first()
    .boundingBox();
  return picture.height / (await getStage(page).boundingBox()).height;
};

const openBrollTab = async (page, owner) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await uploadAsset(owner, getDemoPath('oven.mp4'), {
    shootId: shoot.id,
    role: 'broll',
  });
  await selectTab(page, 'B-roll');
  await expect(getTrayClip(page, 'oven.mp4')).toBeVisible();
  return shoot;
};

test('acceptance check 7: zoom disabled with reason', async ({page, owner}) => {
  await openBrollTab(page, owner);
  await getTrayClip(page, 'oven.mp4').click();

  await selectTab(page, 'Zoom');

  await expect(getButton(page, 'Add zoom')).toBeDisabled();
  await expect(page.getByText('B-roll covers this moment')).toBeVisible();
  await captureScreen(page, 'editor-zoom-disabled');
});

test('acceptance check 8: b-roll fill', async ({page, owner}) => {
  const shoot = await openBrollTab(page, owner);
  await getTrayClip(page, 'oven.mp4').click();
  await dragSlider(page, 'B-roll scale', 0);
  await expect
    .poll(() => getPictureHeightRatio(page, 'preview-broll'))
    .toBeCloseTo((9 / 16) ** 2);

  await dragSlider(page, 'B-roll scale', 1);

  await expect
    .poll(() => getPictureHeightRatio(page, 'preview-broll'))
    .toBeCloseTo(1);
  await exportVideo(page);
  const [exportedTop] = listMeanColors(
    await downloadLatestRender(owner, shoot),
    'crop=iw:ih/10:0:0',
  );
  const [sourceTop] = listMeanColors(
    getDemoPath('oven.mp4'),
    'crop=ih*9/16:ih/10:(iw-ow)/2:0',
  );
  exportedTop.forEach((channel, index) =>
    expect(Math.abs(channel - sourceTop[index])).toBeLessThan(8),
  );
});

test('b-roll dragged onto the timeline may run past the end', async ({
  page,
  owner,
}) => {
  await openBrollTab(page, owner);

  await dragPointer(
    page,
    await getCenter(getTrayClip(page, 'oven.mp4')),
    await getTimelinePoint(page, 2),
  );

  await expect(getSelectedRange(page)).toHaveAccessibleName(
    /from 2.0 s to 7.0 s/,
  );
  await expect(page.getByTestId('preview-time')).toContainText('/ 0:07');
});

test("b-roll's start handle leaves its end in position", async ({
  page,
  owner,
}) => {
  await openBrollTab(page, owner);
  await getTrayClip(page, 'oven.mp4').click();

  await dragTrimHandle(page, 'start', 1.5);

  await expect(getSelectedRange(page)).toHaveAccessibleName(
    /from 1.\d s to 5.0 s/,
  );
});

test('b-roll can be moved, trimmed and removed without dragging', async ({
  page,
  owner,
}) => {
  const shoot = await openBrollTab(page, owner);
  await getTrayClip(page, 'oven.mp4').click();
  await pressButton(page, 'Timing');

  await pressButton(page, 'Move later');
  await getButton(page, 'Shorten').click({clickCount: 2});
  await dragSlider(page, 'Start within the clip', 1);

  await expect(getSelectedRange(page)).toHaveAccessibleName(
    /from 0.5 s to 4.5 s/,
  );
  expect(
    (await getSavedEdit(page, owner, shoot)).broll[0].sourceStartFrame,
  ).toBe(30);
  await captureScreen(page, 'editor-broll-timing');
  await pressButton(page, 'Remove b-roll');
  await expect(getSelectedRange(page)).toBeHidden();
});

test('a transparent photo imported in the editor lies over the footage', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'B-roll');
  await captureScreen(page, 'editor-broll-empty');

  await pickFiles(page, 'Import b-roll', [getDemoPath('logo.png')]);
  await getTrayClip(page, 'logo.png').click();

  await expect
    .poll(() => getPictureHeightRatio(page, 'preview-broll'))
    .toBeCloseTo(9 / 16);
});

test('a zoom is lengthened by its handle and scaled by its slider', async ({
  page,
  owner,
}) => {
  const shoot = await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Zoom');
  await pressButton(page, 'Add zoom');
  await dragSlider(page, 'Zoom scale', 1);

  await dragTrimHandle(page, 'end', 1.5);

  await expect(getSelectedRange(page)).toHaveAccessibleName(
    /from 0.0 s to 3.\d s/,
  );
  expect((await getSavedEdit(page, owner, shoot)).zooms).toMatchObject([
    {scale: 3},
  ]);
});

test('dragging the filmstrip moves the playhead', async ({page, owner}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);
  const start = await getTimelinePoint(page, 3.5);

  await dragPointer(page, start, {...start, x: 10});

  await expect(page.getByTestId('preview-time')).toHaveText('0:05 / 0:05');
});

test('horizontal footage is too small to zoom and can be fitted', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, {takePath: getDemoPath('oven.mp4')});
  await selectTab(page, 'Zoom');
  await expect(page.getByText('Footage too small to zoom')).toBeVisible();
  await captureScreen(page, 'editor-framing');

  await page.getByRole('radio', {name: 'Fit'}).click();

  await expect
    .poll(() => getPictureHeightRatio(page, 'preview-main'))
    .toBeCloseTo((9 / 16) ** 2);
});

test('one Undo reverts a whole drag of the caption size', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Captions');
  await dragSlider(page, 'Caption size', 1);
  await expect(page.getByText('36 pt')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('24 pt')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('text slots keep their words across layouts', async ({page, owner}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Text');
  await page.getByRole('radio', {name: 'Title'}).click();
  await page
    .getByRole('textbox', {name: 'Title', exact: true})
    .fill('Sourdough');
  await captureScreen(page, 'editor-text-typing');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', {name: 'Subtitle'}).fill('Fridays');
  await page.keyboard.press('Enter');

  await page.getByRole('radio', {name: 'Hook'}).click();
  await expect(getStage(page)).not.toContainText('Fridays');
  await page.getByRole('radio', {name: 'Lower third'}).click();

  await expect(getStage(page)).toContainText(/Sourdough.*Fridays/);
});

test('the logo moves to the chosen corner', async ({page, owner}) => {
  await openEditor(page, owner, {...SHORT_FOOTAGE, hasLogo: true});
  await selectTab(page, 'Brand');

  await page.getByRole('radio', {name: 'Top right'}).click();

  const stageCenter = await getCenter(getStage(page));
  await expect
    .poll(async () => (await getCenter(getStage(page).locator('img').last())).x)
    .toBeGreaterThan(stageCenter.x);
});
