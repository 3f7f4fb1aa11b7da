const {randomUUID} = require('node:crypto');

const {addDays, format, setHours} = require('date-fns');

const {
  CLAUDE_REDIRECT_URI,
  CONNECTOR_URL,
  callTool,
  linkClaude,
  startAuthorization,
} = require('./support/assistant');
const {getButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {captureScreen} = require('./support/screens');

const CODE_PATTERN = /^\w{4}-\w{4}$/;
const SOCKET_CONNECT_PACKET = '40';
// Any loopback page can stand in for a desktop program's callback.
const DESKTOP_REDIRECT_URI = `${API_URL}/.well-known/oauth-protected-resource`;
const SERIES = [
  ['Meet the starter', 'This jar is older than the shop.'],
  ['The overnight rise', 'Good bread takes three days.'],
  ['Shaping by hand', 'Every loaf gets twelve folds.'],
  ['Into the oven', 'Steam is what makes the crust.'],
  ['The first slice', 'Wait an hour before you cut it.'],
];

const buildShoots = firstDate =>
  SERIES.map(([title, hook], index) => ({
    title,
    summary: `Part ${index + 1} of Sourdough school.`,
    plannedDate: format(addDays(firstDate, index), 'yyyy-MM-dd'),
    scriptLines: [hook, 'Come by before ten and try a slice.'],
    shotList: [{kind: 'main', description: 'You, at the bench'}],
  }));

const createCode = async owner =>
  (await owner.callApi('POST', '/connector/codes')).code;

const requestCode = async page => {
  await page.getByRole('button', {name: 'Get a code'}).click();
  return page.getByText(CODE_PATTERN).textContent();
};

/** Resolves once the server has accepted the page's Socket.IO connection. */
const waitForLiveUpdates = async page => {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({payload}) =>
    payload.startsWith(SOCKET_CONNECT_PACKET),
  );
};

/** Captures Connections, scrolled so that the smallest phone shows the assistant section. */
const captureSection = async (page, name) => {
  await page.setViewportSize({width: 320, height: 568});
  await page
    .getByRole('heading', {name: 'AI assistant'})
    .evaluate(heading => heading.parentElement.lastChild.scrollIntoView());
  await captureScreen(page, name);
};

test('a series appears in the open app, marked with its source', async ({
  page,
  owner,
}) => {
  // Calendar opens on today, which must not change during the test.
  const noon = setHours(new Date(), 12);
  await page.clock.setSystemTime(noon);
  const accessToken = await linkClaude(await createCode(owner));
  const connection = waitForLiveUpdates(page);
  await page.goto('/calendar');
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await selectTab(page, 'Ideas');
  await selectTab(page, 'Home');
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await connection;

  await callTool(accessToken, 'create_shoots', {
    idempotencyKey: randomUUID(),
    shoots: buildShoots(noon),
  });

  await expect(
    getButton(page, /From Claude$/).getByText('From Claude'),
  ).toHaveCount(SERIES.length);
  await captureScreen(page, 'assistant-home');
  await selectTab(page, 'Ideas');
  await expect(page.getByTestId('idea-card').first()).toContainText(
    /From Claude.*Meet the starter/,
  );
  await captureScreen(page, 'assistant-ideas');
  await selectTab(page, 'Calendar');
  await expect(
    page.getByRole('button', {name: /^Meet the starter.*From Claude/}),
  ).toBeVisible();
  await captureScreen(page, 'assistant-calendar');
});

test('a code from Connections links an assistant', async ({
  page,
  owner: _owner,
}) => {
  await page.goto('/connections');
  await expect(page.getByText(CONNECTOR_URL)).toBeVisible();
  await captureSection(page, 'assistant-setup');
  const code = await requestCode(page);
  await captureSection(page, 'assistant-code');

  await linkClaude(code);

  await expect(page.getByRole('button', {name: 'Revoke Claude'})).toBeVisible();
  await expect(page.getByText(code)).toBeHidden();
});

test('an assistant is refused after Revoke', async ({page, owner}) => {
  const accessToken = await linkClaude(await createCode(owner));
  expect((await callTool(accessToken, 'get_brand')).status).toBe(200);
  await page.goto('/connections');
  await expect(page.getByText('Last used just now')).toBeVisible();
  await captureSection(page, 'assistant-linked');

  await page.getByRole('button', {name: 'Revoke Claude'}).click();
  await captureScreen(page, 'assistant-revoke');
  await page.getByRole('dialog').getByRole('button', {name: 'Revoke'}).click();

  await expect(page.getByText('Last used just now')).toBeHidden();
  expect((await callTool(accessToken, 'get_brand')).status).toBe(401);
});

test('a tap copies the address or the code', async ({
  page,
  context,
  owner: _owner,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const readClipboard = () =>
    page.evaluate(() => navigator.clipboard.readText());
  await page.goto('/connections');
  const code = await requestCode(page);

  await page.getByRole('button', {name: 'Copy address'}).click();
  await expect.poll(readClipboard).toBe(CONNECTOR_URL);
  await page.getByRole('button', {name: 'Copy code'}).click();
  await expect.poll(readClipboard).toBe(code);
});

test('a code that expired in the background offers a new one', async ({
  page,
  owner: _owner,
}) => {
  await page.clock.install();
  await page.goto('/connections');
  await selectTab(page, 'ChatGPT');
  await requestCode(page);

  await page.clock.fastForward('10:00');

  await expect(page.getByText('Your code has expired.')).toBeVisible();
  await captureSection(page, 'assistant-code-expired');
  await page.getByRole('button', {name: 'Get a new code'}).click();
  await expect(page.getByText(CODE_PATTERN)).toBeVisible();
});

test('asking for a code offline says why it failed', async ({
  page,
  context,
  owner: _owner,
}) => {
  await page.goto('/connections');
  const button = page.getByRole('button', {name: 'Get a code'});
  await button.waitFor();
  await context.setOffline(true);

  await button.click();

  await expect(page.getByRole('alert').last()).toContainText("You're offline");
  await captureSection(page, 'assistant-offline');
});

test('a failed load can be retried', async ({page, owner: _owner}) => {
  await page.route(`${API_URL}/connector`, route =>
    route.fulfill({status: 500}),
  );
  const connection = waitForLiveUpdates(page);
  await page.goto('/connections');
  await connection;
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureSection(page, 'assistant-error');
  await page.unrouteAll();

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText(CONNECTOR_URL)).toBeVisible();
});

test.describe('the consent page', () => {
  const submitCode = async (page, code) => {
    await page.getByLabel('Connector code').fill(code);
    await page.getByRole('button', {name: 'Connect'}).click();
  };

  test('returns to the assistant with a working authorization', async ({
    page,
    owner,
  }) => {
    const {consentUrl, exchangeCode} =
      await startAuthorization(DESKTOP_REDIRECT_URI);
    await page.goto(consentUrl);
    await captureScreen(page, 'consent-desktop-assistant');

    await submitCode(page, await createCode(owner));

    await page.waitForURL(url => url.href.startsWith(DESKTOP_REDIRECT_URI));
    const accessToken = await exchangeCode(page.url());
    expect((await callTool(accessToken, 'get_brand')).status).toBe(200);
  });

  test('explains a wrong code', async ({page}) => {
    await page.goto((await startAuthorization(CLAUDE_REDIRECT_URI)).consentUrl);
    await captureScreen(page, 'consent');

    await submitCode(page, 'K7QM-42X0');

    await expect(page.getByRole('alert')).toContainText("isn't right");
    await captureScreen(page, 'consent-wrong-code');
  });

  test('tells the assistant about Cancel', async ({page}) => {
    const {consentUrl} = await startAuthorization(DESKTOP_REDIRECT_URI);
    await page.goto(consentUrl);

    await page.getByRole('button', {name: 'Cancel'}).click();

    await expect(page).toHaveURL(/error=access_denied/);
  });

  test('explains a link without a client', async ({page}) => {
    await page.goto(`${API_URL}/oauth/authorize`);

    await expect(page.getByText("This link doesn't work")).toBeVisible();
    await captureScreen(page, 'consent-invalid-link');
  });
});
