const {getButton} = require('./support/credits');
const {BRAND, expect, test} = require('./support/fixtures');
const {addDemoLogo, createPlannedShoot} = require('./support/footage');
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

  await getButton(page, 'Brand').click();

  await expect(page.getByLabel('Business name')).toHaveValue(BRAND.name);
});

test('signing out revokes the token', async ({page, owner}) => {
  await addDemoLogo(owner);
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');

  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expectRevokedToken(owner);
});

test('signing out warns about unsent work', async ({page, context, owner}) => {
  await page.goto(`/shoots/${await createPlannedShoot(owner)}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('slider').click({position: {x: 300, y: 20}});
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('1 changed shoot');
  await captureScreen(page, 'settings-unsent-work');
});

test('deleting a subscribed account warns about the store and clears the phone', async ({
  page,
  owner,
}) => {
  await page.goto('/plans');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Renews on')).toBeVisible();
  await page.goto('/account');
  await expect.poll(() => readStoredText(page)).toContain(owner.email);
  await captureScreen(page, 'account');
  await getButton(page, 'Delete account').click();
  await expect(
    page.getByText('Cancel it in the App Store first.'),
  ).toBeVisible();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await captureScreen(page, 'account-delete');

  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(owner.email);
  await expectRevokedToken(owner);
});
