const {randomUUID} = require('node:crypto');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {getTotalCredits, setCredits} = require('./support/credits');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {DEMO, createPlannedShoot} = require('./support/footage');
const {createIdea} = require('./support/publishing');
const {deferRequests, dropNextResponse} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const OWN_TITLE = 'Why we close on Mondays';
const OWN_HOOK = 'Ever wondered why we close on Mondays?';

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
  await pressButton(page, 'Get ideas · 1 credit');
  await expect(getButton(page, '4 credits')).toBeVisible();
  await expect(getButton(page, /^Generate more/)).toBeEnabled();
  await captureScreen(page, 'ideas');

  await getButton(
    getCards(page).filter({hasText: 'The first hour'}),
    'Make shoot · 1 credit',
  ).dblclick();

  await expect(
    getScriptLine(page, 2, 'This is the first hour at Rye & Rise.'),
  ).toBeVisible();
  await selectTab(page, 'Shot list');
  await expect(
    page.getByText('Ingredients laid out on the counter'),
  ).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(3);
});

test('first ideas that arrive while another screen is open show on return', async ({
  page,
}) => {
  const releaseRequests = await deferRequests(page, `${API_URL}/idea-batches`);
  await page.goto('/ideas');
  await pressButton(page, /^Get ideas/);
  await pressButton(page, /5 credits/);
  releaseRequests();
  await expect(page.getByText('Generate more')).toBeAttached();

  await pressButton(page, 'Close');

  await expect(getCards(page).first()).toBeVisible();
});

test('a topic steers the new ideas', async ({page}) => {
  await page.goto('/ideas');
  await pressButton(page, 'Pick a topic');
  await page.getByRole('textbox', {name: 'Topic'}).fill("Mother's Day");
  await captureScreen(page, 'ideas-topic');

  await pressButton(page, /^Get 5 ideas/);

  await expect(page.getByText("Mother's Day: a first look")).toBeVisible();
});

test('adding an own idea is free', async ({page, owner}) => {
  await page.goto('/ideas');
  await pressButton(page, 'Add your own');
  await pressButton(page, 'Save idea');
  await expect(page.getByText('Say what the video is about.')).toBeVisible();
  await captureScreen(page, 'ideas-add');

  await page.getByLabel("What's the video about?").fill(OWN_TITLE);
  await pressButton(page, 'Save idea');

  await expect(getCards(page)).toContainText(OWN_TITLE);
  expect(await getTotalCredits(owner)).toBe(5);
});

test('Undo brings back a dismissed idea', async ({page, owner}) => {
  await createIdea(owner, OWN_TITLE);
  await page.goto('/ideas');
  await pressButton(page, `Options for ${OWN_TITLE}`);
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('No ideas yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getCards(page)).toContainText(OWN_TITLE);
});

test('generating offline says so and keeps the list', async ({
  page,
  context,
  owner,
}) => {
  await createIdea(owner, OWN_TITLE);
  await page.goto('/ideas');
  await expect(getCards(page)).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, /^Generate more/);

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(getCards(page)).toBeVisible();
  await captureScreen(page, 'ideas-offline');
});

test('a slow job shows its progress, then its failure', async ({
  page,
  owner,
}) => {
  await createIdea(owner, OWN_TITLE);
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
  await pressButton(page, /^Generate more/);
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

  await pressButton(page, /^Get ideas/);

  await expect(getButton(page, /^Generate more/)).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await getTotalCredits(owner)).toBe(4);
});

test('a shoot whose response is lost opens and is charged once', async ({
  page,
  owner,
}) => {
  await createIdea(owner, OWN_TITLE);
  await dropNextResponse(page, '/ideas/*/shoot');
  await page.goto('/ideas');

  await pressButton(page, /^Make shoot/);

  await expect(getScriptLine(page, 1, OWN_HOOK)).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(4);
});

test('a slow Make shoot does not interrupt another tab', async ({
  page,
  owner,
}) => {
  await createIdea(owner, OWN_TITLE);
  const releaseRequests = await deferRequests(page, `${API_URL}/ideas/*/shoot`);
  await page.goto('/ideas');
  await pressButton(page, /^Make shoot/);
  await selectTab(page, 'Settings');

  releaseRequests();

  await expect(page.getByText('4 credits left')).toBeVisible();
  await expect(page.getByText('Open shoot')).toBeAttached();
  await expect(page).toHaveURL('/settings');
});

test('Make shoot resumes after a purchase', async ({page, owner}) => {
  await createIdea(owner, OWN_TITLE);
  await setCredits(owner, 0);
  await page.goto('/ideas');
  await pressButton(page, /^Make shoot/);
  await expect(page.getByText('A script needs 1 credit')).toBeVisible();

  await pressButton(page, /^Subscribe/);

  await expect(getScriptLine(page, 1, OWN_HOOK)).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(59);
});

test('closing Plans drops the interrupted action', async ({page, owner}) => {
  await createIdea(owner, OWN_TITLE);
  await setCredits(owner, 0);
  await page.goto('/ideas');
  await pressButton(page, /^Make shoot/);

  await pressButton(page, 'Close');

  await expect(getButton(page, /^Make shoot/)).toBeEnabled();
  expect((await owner.callApi('GET', '/shoots')).items).toEqual([]);
});

test('an empty shoot offers Write script', async ({page, owner}) => {
  await page.goto(`/shoots/${randomUUID()}`);
  await pressButton(page, 'Write script · 1 credit');
  await page.getByLabel("What's the video about?").fill(OWN_TITLE);
  await captureScreen(page, 'write-script');

  await pressButton(page, /^Write it/);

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
  await pressButton(page, 'Rewrite');
  await page.getByRole('radio', {name: 'New hook'}).click();
  await captureScreen(page, 'rewrite');
  await pressButton(page.getByRole('dialog'), 'Rewrite · 1 credit');
  await expect(getButton(page, 'Use this version')).toBeVisible();
  await captureScreen(page, 'rewrite-preview');
  await page.reload();
  expect(await getLines()).toEqual(DEMO.scriptLines);

  await pressButton(page, 'Rewrite');
  await pressButton(page, 'Use this version');

  await expect.poll(getLines).not.toContain(DEMO.scriptLines[0]);
  expect((await getLines()).slice(1)).toEqual(DEMO.scriptLines.slice(1));
});
