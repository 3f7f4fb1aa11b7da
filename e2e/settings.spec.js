const {getButton, pressButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {BRAND, expect, test} = require('./support/fixtures');
const {addDemoLogo, createPlannedShoot} = require('./support/footage');
const {dropResponses} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const readStoredText = page =>
  page.evaluate(() => JSON.stringify(localStorage));

const expectRevokedToken = owner =>
  expect(() =>
    expect(owner.callApi('GET', '/account')).rejects.toThrow('401'),
  ).toPass();

test('the Brand tile opens the saved brand', async ({page, owner}) => {
  await page.goto('/settings');
  await expect(page.getByText(owner.email)).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, /^Brand/);

  await expect(page.getByLabel('Business name')).toHaveValue(BRAND.name);
});

test('signing out revokes the token', async ({page, owner}) => {
  await addDemoLogo(owner);
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');

  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expectRevokedToken(owner);
});

test('signing out warns about unsent work', async ({page, context, owner}) => {
  await page.goto(`/shoots/${await createPlannedShoot(owner)}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('slider').click({position: {x: 300, y: 20}});
  await pressButton(page, 'Back');
  await selectTab(page, 'Settings');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('1 changed shoot');
  await captureScreen(page, 'settings-unsent-work');
});

test('deleting a subscribed account warns about the store and clears the phone', async ({
  page,
  owner,
}) => {
  await page.goto('/plans');
  await pressButton(page, /^Subscribe/);
  await expect(page.getByText('Renews on')).toBeVisible();
  await page.goto('/account');
  await expect.poll(() => readStoredText(page)).toContain(owner.email);
  await captureScreen(page, 'account');
  await pressButton(page, 'Delete account');
  await expect(
    page.getByText('Cancel it in the App Store first.'),
  ).toBeVisible();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await captureScreen(page, 'account-delete');

  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(owner.email);
  await expectRevokedToken(owner);
});

test('a deletion whose response is lost clears the phone at the next request', async ({
  page,
  context,
  owner,
}) => {
  await page.goto('/account');
  await expect.poll(() => readStoredText(page)).toContain(owner.email);
  await dropResponses(page, 'DELETE', `${API_URL}/account`);
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await expectRevokedToken(owner);

  // Reconnecting refetches the open queries.
  await context.setOffline(true);
  await context.setOffline(false);

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(owner.email);
});
