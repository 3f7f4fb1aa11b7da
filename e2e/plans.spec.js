const {getButton, pressButton} = require('./support/controls');
const {
  getTotalCredits,
  setCredits,
  setPurchaseOutcome,
} = require('./support/credits');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {createShootWithFootage, getDemoPath} = require('./support/footage');
const {dropNextResponse} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const buyPack = async page => {
  await page.getByRole('radio', {name: /^20 credits/}).click();
  await pressButton(page, 'Buy 20 credits for $9.99');
};

test.beforeEach(({owner}) => setCredits(owner, 5));

test('acceptance check 11: zero credits', async ({page, owner}) => {
  const shoot = await createShootWithFootage(owner, {
    takePath: getDemoPath('loaf.mp4'),
  });
  await setCredits(owner, 0);
  await page.goto(`/shoots/${shoot.id}/editor`);

  await pressButton(page, 'Export · 2 credits');

  await expect(
    page.getByRole('heading', {name: 'Keep the videos coming'}),
  ).toBeVisible();
  await expect(
    page.getByText('Export needs 2 credits · You have 0'),
  ).toBeVisible();
  await captureScreen(page, 'plans');

  await test.step('a purchase resumes the export', async () => {
    await buyPack(page);
    await expect(
      page.getByRole('heading', {name: 'Your video is ready'}),
    ).toBeVisible({timeout: 180_000});
    expect(await getTotalCredits(owner)).toBe(18);
  });
});

test('subscribing shows the plan, both balances and the history', async ({
  page,
}) => {
  await page.goto('/plans');

  await pressButton(page, 'Subscribe for $19.99 a month');

  await expect(page.getByText('Renews on')).toBeVisible();
  await expect(
    page.getByText('60 plan credits · 5 pack credits'),
  ).toBeVisible();
  await captureScreen(page, 'plans-subscribed');
  await pressButton(page, /History$/);
  await expect(page.getByTestId('credit-entry')).toContainText(['+60', '+5']);
  await captureScreen(page, 'credit-history');
});

test('an empty credit history leads to Plans', async ({page, owner}) => {
  await setCredits(owner, 0);
  await page.route(`${API_URL}/credits/history*`, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await page.goto('/credits');
  await expect(page.getByText('No credits yet')).toBeVisible();
  await captureScreen(page, 'credit-history-empty');

  await pressButton(page, 'See plans');

  await expect(getButton(page, /^Subscribe/)).toBeVisible();
});

for (const [outcome, expectedText] of [
  ['cancelled', 'Purchase cancelled'],
  ['failed', "The purchase didn't go through"],
  ['pending', 'Waiting for your payment'],
]) {
  test(`a ${outcome} purchase says so and adds no credits`, async ({
    page,
    owner,
  }) => {
    await page.goto('/plans');
    await setPurchaseOutcome(page, outcome);

    await buyPack(page);

    await expect(page.getByRole('alert')).toContainText(expectedText);
    expect(await getTotalCredits(owner)).toBe(5);
    await captureScreen(page, `plans-${outcome}`);
  });
}

test('a receipt that missed the server is delivered at the next launch', async ({
  page,
  owner,
}) => {
  await page.route(`${API_URL}/purchases`, route => route.abort());
  await page.goto('/plans');
  await buyPack(page);
  await expect(getButton(page, 'Add my credits')).toBeVisible();
  await captureScreen(page, 'plans-undelivered');
  await page.unrouteAll();

  await page.goto('/settings');

  await expect.poll(() => getTotalCredits(owner)).toBe(25);
});

test('a purchase whose response is lost is credited once after a retry', async ({
  page,
  owner,
}) => {
  await dropNextResponse(page, '/purchases');
  await page.goto('/plans');
  await buyPack(page);

  await pressButton(page, 'Add my credits');

  await expect(page.getByText('Your credits are ready.')).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(25);
});

test('a purchase during which the app is killed is credited at the next launch', async ({
  page,
  context,
  owner,
}) => {
  await page.goto('/plans');
  // The store takes the payment, and its result never reaches the app.
  await page.evaluate(() => {
    const {billing} = globalThis.devServices;
    const {purchase} = billing;
    billing.purchase = (...args) => new Promise(() => purchase(...args));
  });
  const payment = page.waitForResponse(`${API_URL}/dev/store/orders`);
  await buyPack(page);
  await payment;
  await captureScreen(page, 'plans-purchasing');
  await page.close();

  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/settings');

  await expect(relaunchedPage.getByText('25 credits left')).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(25);
});

test('Restore finds the plan and adds nothing twice', async ({page, owner}) => {
  await page.goto('/plans');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await pressButton(page, /^Subscribe/);
  await expect(page.getByText('Renews on')).toBeVisible();

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Your purchases are restored.')).toBeVisible();
  expect(await getTotalCredits(owner)).toBe(65);
});

test('a store with nothing on sale shows as unavailable', async ({page}) => {
  await page.goto('/settings');
  await page.evaluate(() => {
    globalThis.devServices.billing.getProducts = async () => [];
  });

  await pressButton(page, /^Plan and credits/);

  await expect(page.getByText("Purchases aren't available")).toBeVisible();
  await expect(getButton(page, /^Subscribe/)).toBeHidden();
  await captureScreen(page, 'plans-unavailable');
});

test('buying is disabled offline, with the reason', async ({page, context}) => {
  await page.goto('/plans');
  await expect(getButton(page, /^Subscribe/)).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, /^Subscribe/)).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await captureScreen(page, 'plans-offline');
});
