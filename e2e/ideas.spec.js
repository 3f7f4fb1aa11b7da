const {randomUUID} = require('node:crypto');

const {getButton, getTotalCredits, setCredits} = require('./support/credits');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {DEMO, createPlannedShoot} = require('./support/footage');
const {dropNextResponse} = require('./support/lostResponses');
const {captureScreen} = require('./support/screens');

const OWN_TITLE = 'Why we close on Mondays';
const OWN_HOOK = 'Ever wondered why we close on Mondays?';

const addIdea = (owner, title = OWN_TITLE) =>
  owner.callApi('POST', '/ideas', {id: randomUUID(), title});

const getCards = page => page.getByTestId('idea-card');

const getScriptLine = (page, lineNumber, text) =>
  getButton(page, `${lineNumber} ${text}`);

test.beforeEach(async ({owner}) => {
  await owner.callApi('PUT', '/brand', DEMO.brand);
  await setCredits(owner, 5);
});

test('acceptance check 2: script generation', async ({page, owner}) => {
  await page.goto('/ideas');
  await expect(page.getByText('No ideas yet')).toBeVisible();
  await captureScreen(page, 'ideas-empty');
  await getButton(page, 'Get ideas · 1 credit').click();
  await expect(getButton(page, '4 credits')).toBeVisible();
  await expect(getButton(page, 'Generate more')).toBeEnabled();
  await captureScreen(page, 'ideas');

  await getButton(
    getCards(page).filter({hasText: 'The first hour'}),
    'Make shoot · 1 credit',
  ).dblclick();

  await expect(
    getScriptLine(page, 2, 'This is the first hour at Rye & Rise.'),
  ).toBeVisible();
  await page.getByRole('tab', {name: 'Shot list'}).click();
  await expect(
    page.getByText('Ingredients laid out on the counter'),
  ).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(3);
});

test('a topic steers the new ideas', async ({page}) => {
  await page.goto('/ideas');
  await getButton(page, 'Pick a topic').click();
  await page.getByRole('textbox', {name: 'Topic'}).fill("Mother's Day");
  await captureScreen(page, 'ideas-topic');

  await getButton(page, 'Get 5 ideas').click();

  await expect(page.getByText("Mother's Day: a first look")).toBeVisible();
});

test('adding an own idea is free', async ({page, owner}) => {
  await page.goto('/ideas');
  await getButton(page, 'Add your own').click();
  await getButton(page, 'Save idea').click();
  await expect(page.getByText('Say what the video is about.')).toBeVisible();
  await captureScreen(page, 'ideas-add');

  await page.getByLabel("What's the video about?").fill(OWN_TITLE);
  await getButton(page, 'Save idea').click();

  await expect(getCards(page)).toContainText(OWN_TITLE);
  expect(await getTotalCredits(owner)).toBe(5);
});

test('Undo brings back a dismissed idea', async ({page, owner}) => {
  await addIdea(owner);
  await page.goto('/ideas');
  await getButton(page, `Options for ${OWN_TITLE}`).click();
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('No ideas yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getCards(page)).toContainText(OWN_TITLE);
});

test('generating offline says so and keeps the list', async ({
  page,
  context,
  owner,
}) => {
  await addIdea(owner);
  await page.goto('/ideas');
  await expect(getCards(page)).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Generate more').click();

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(getCards(page)).toBeVisible();
  await captureScreen(page, 'ideas-offline');
});

test('a slow job shows its progress, then its failure', async ({
  page,
  owner,
}) => {
  await addIdea(owner);
  await page.goto('/ideas');
  await expect(getCards(page)).toBeVisible();
  let job = null;
  await page.route(`${API_URL}/writing-jobs/latest*`, route =>
    route.fulfill({json: {job}}),
  );
  await page.route(`${API_URL}/idea-batches`, route => {
    job = {id: randomUUID(), state: 'running'};
    return route.fulfill({status: 202, json: job});
  });
  await getButton(page, 'Generate more').click();
  await expect(page.getByText('Writing five ideas')).toBeVisible();
  await captureScreen(page, 'ideas-writing');

  job = {
    ...job,
    state: 'failed',
    error: 'The writer is busy. Try again in a minute.',
  };

  await expect(page.getByRole('alert')).toContainText(
    'Your credit has been returned.',
  );
  await captureScreen(page, 'ideas-failed');
});

test('a batch whose response is lost is shown and charged once', async ({
  page,
  owner,
}) => {
  await dropNextResponse(page, '/idea-batches');
  await page.goto('/ideas');

  await getButton(page, 'Get ideas').click();

  await expect(getButton(page, 'Generate more')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await getTotalCredits(owner)).toBe(4);
});

test('Make shoot resumes after a purchase', async ({page, owner}) => {
  await addIdea(owner);
  await setCredits(owner, 0);
  await page.goto('/ideas');
  await getButton(page, 'Make shoot').click();
  await expect(page.getByText('A script needs 1 credit')).toBeVisible();

  await getButton(page, 'Subscribe').click();

  await expect(getScriptLine(page, 1, OWN_HOOK)).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(59);
});

test('closing Plans drops the interrupted action', async ({page, owner}) => {
  await addIdea(owner);
  await setCredits(owner, 0);
  await page.goto('/ideas');
  await getButton(page, 'Make shoot').click();

  await getButton(page, /^Close$/).click();

  await expect(getButton(page, 'Make shoot')).toBeEnabled();
  expect((await owner.callApi('GET', '/shoots')).items).toEqual([]);
});

test('an empty shoot offers Write script', async ({page, owner}) => {
  await page.goto(`/shoots/${randomUUID()}`);
  await getButton(page, 'Write script · 1 credit').click();
  await page.getByLabel("What's the video about?").fill(OWN_TITLE);
  await captureScreen(page, 'write-script');

  await getButton(page, 'Write it').click();

  await expect(getScriptLine(page, 1, OWN_HOOK)).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(4);
});

test('a paid rewrite waits for approval, also across a restart', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  const getLines = async () =>
    (await owner.callApi('GET', `/shoots/${shootId}`)).script.split('\n');
  await page.goto(`/shoots/${shootId}`);
  await getButton(page, 'Rewrite').click();
  await page.getByRole('radio', {name: 'New hook'}).click();
  await captureScreen(page, 'rewrite');
  await getButton(page.getByRole('dialog'), 'Rewrite · 1 credit').click();
  await expect(getButton(page, 'Use this version')).toBeVisible();
  await captureScreen(page, 'rewrite-preview');
  await page.reload();
  expect(await getLines()).toEqual(DEMO.scriptLines);

  await getButton(page, 'Rewrite').click();
  await getButton(page, 'Use this version').click();

  await expect.poll(getLines).not.toContain(DEMO.scriptLines[0]);
  expect((await getLines()).slice(1)).toEqual(DEMO.scriptLines.slice(1));
});
