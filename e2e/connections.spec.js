const {
  allowAccess,
  connectAccount,
  expect,
  getUsername,
  test,
} = require('./support/publishing');
const {captureScreen} = require('./support/screens');

test('an account is connected through its consent page, and disconnected', async ({
  page,
  owner,
}) => {
  await page.goto('/connections');
  await expect(page.getByText('Not connected')).toHaveCount(5);
  await captureScreen(page, 'connections-empty');

  await page.getByRole('button', {name: 'Connect Instagram'}).click();
  await allowAccess(page, owner);
  await page.getByText(`@${getUsername(owner)}`).click();
  await captureScreen(page, 'connections-account');
  await page.getByRole('button', {name: 'Disconnect'}).click();
  await page
    .getByRole('dialog', {name: 'Disconnect Instagram?'})
    .getByRole('button', {name: 'Disconnect'})
    .click();

  await expect(page.getByText('Not connected')).toHaveCount(5);
});

test('connecting Facebook asks which Page to post to', async ({
  page,
  owner,
}) => {
  await page.goto('/connections');
  await page.getByRole('button', {name: 'Connect Facebook'}).click();
  await allowAccess(page, owner);
  await expect(page.getByText('Choose a Facebook Page')).toBeVisible();
  await captureScreen(page, 'connections-page-picker');

  await page.getByRole('button', {name: 'Rye & Rise Catering'}).click();

  await expect(
    page.getByRole('button', {name: 'Facebook Rye & Rise Catering Connected'}),
  ).toBeVisible();
});

test('declined consent is explained', async ({page, owner: _owner}) => {
  await page.goto('/connections');
  await page.getByRole('button', {name: 'Connect TikTok'}).click();

  await page.getByRole('button', {name: 'Deny'}).click();

  await expect(page.getByText('Nothing was connected')).toBeVisible();
});

test('access that ends within a week offers Reconnect', async ({
  page,
  owner,
  advanceClock,
}) => {
  for (const platform of ['tiktok', 'youtube', 'linkedin']) {
    await connectAccount(owner, platform);
  }
  await page.clock.setSystemTime(await advanceClock({days: 55}));

  await page.goto('/connections');

  await expect(page.getByText('Expires in 5 days')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Reconnect LinkedIn'}),
  ).toBeVisible();
  await captureScreen(page, 'connections');
});
