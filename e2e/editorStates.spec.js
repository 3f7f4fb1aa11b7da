const {getButton, pressButton, selectTab} = require('./support/controls');
const {
  SHORT_FOOTAGE,
  createSpokenFootage,
  getStage,
  openEditor,
  openSentenceMenu,
  seekFilmstrip,
} = require('./support/editor');
const {BRAND, expect, test} = require('./support/fixtures');
const {createShootWithFootage} = require('./support/footage');
const {deferRequests} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

test('every tab of the demo shoot is accessible', async ({page, owner}) => {
  test.slow();
  await openEditor(page, owner, {hasBroll: true, hasLogo: true});
  await expect(getStage(page)).toContainText('loaf');
  await pressButton(page, 'every');
  await captureScreen(page, 'editor-words');

  await selectTab(page, 'Captions');
  await captureScreen(page, 'editor-captions');

  await selectTab(page, 'Brand');
  await captureScreen(page, 'editor-brand');

  await selectTab(page, 'Text');
  await page.getByRole('radio', {name: 'Lower third'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Maya Okafor');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', {name: 'Role'}).fill('Head baker');
  await pressButton(page, 'Done');
  await captureScreen(page, 'editor-text');

  await selectTab(page, 'Zoom');
  await page.getByRole('checkbox', {name: 'Hide jump cuts'}).click();
  await seekFilmstrip(page, 3);
  await captureScreen(page, 'editor-zoom');

  await selectTab(page, 'B-roll');
  await seekFilmstrip(page, 11);
  await captureScreen(page, 'editor-broll');
});

test('the editor loads, then prepares its preview', async ({page, owner}) => {
  const shoot = await createShootWithFootage(owner, SHORT_FOOTAGE);
  const proxyPath = new URL(shoot.assets[0].proxyUrl).pathname;
  const releaseEdit = await deferRequests(page, '**/edit');
  const releaseProxy = await deferRequests(
    page,
    url => url.pathname === proxyPath,
  );

  await page.goto(`/shoots/${shoot.id}/editor`);
  await expect(page.getByRole('heading', {name: 'Editor'})).toBeVisible();
  await captureScreen(page, 'editor-loading');

  releaseEdit();
  await expect(page.getByText('Preparing preview')).toBeVisible();
  await captureScreen(page, 'editor-preparing-preview');

  releaseProxy();
  await expect(page.getByText('Preparing preview')).toBeHidden();
});

test('an edit that fails to load offers Retry', async ({page, owner}) => {
  const shoot = await createShootWithFootage(owner, SHORT_FOOTAGE);
  await page.route('**/edit', route => route.fulfill({status: 500, json: {}}));
  await page.goto(`/shoots/${shoot.id}/editor`);
  await expect(
    page.getByRole('heading', {name: "That didn't load"}),
  ).toBeVisible();
  await captureScreen(page, 'editor-error');
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Export · 2 credits')).toBeVisible();
});

test('Export is disabled with a reason when every word is cut', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, createSpokenFootage());
  await openSentenceMenu(page, 'This loaf');

  await pressButton(page, 'Cut sentence');

  await expect(getButton(page, 'Export · 2 credits')).toBeDisabled();
  await expect(page.getByText('Every word is cut.')).toBeVisible();
  await captureScreen(page, 'editor-all-cut');
});

test('the longest names leave Export on the smallest screen', async ({
  page,
  owner,
}) => {
  const longText =
    'The Wonderful Wholemeal Sourdough Workshop of West Wimbledon, open every weekend';
  await owner.callApi('PUT', '/brand', {...BRAND, name: longText.slice(0, 60)});
  await page.setViewportSize({width: 320, height: 568});
  await openEditor(page, owner, {
    ...createSpokenFootage(),
    shoot: {title: longText},
  });
  await selectTab(page, 'Text');
  await page.getByRole('radio', {name: 'Title'}).click();

  await page.getByRole('textbox', {name: 'Title', exact: true}).fill(longText);
  await pressButton(page, 'Done');

  await expect(getButton(page, 'Export · 2 credits')).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'editor-longest-names');
});

test('leaving full screen while typing brings the tabs back', async ({
  page,
  owner,
}) => {
  await openEditor(page, owner, SHORT_FOOTAGE);
  await selectTab(page, 'Text');
  await page.getByRole('radio', {name: 'Hook'}).click();
  await page.getByRole('textbox', {name: 'Hook'}).fill('Fresh at seven');
  // A mouse click would blur the field first, which a tap on a phone does not.
  await getButton(page, 'Full screen').dispatchEvent('click');
  await captureScreen(page, 'editor-full-screen');

  await pressButton(page, 'Exit full screen');

  await expect(
    page.getByRole('tab', {name: 'Text', selected: true}),
  ).toBeVisible();
});
