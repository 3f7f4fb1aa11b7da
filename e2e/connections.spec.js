const {getButton, pressButton} = require('./support/controls');
const {
  allowAccess,
  connectAccount,
  expect,
  getUsername,
  test,
} = require('./support/publishing');
const {captureScreen} = require('./support/screens');

test('an account is connected through its consent page', async ({
  page,
  owner,
}) => {
  await page.goto('/connections');
  await expect(page.getByText('Not connected')).toHaveCount(5);
  await captureScreen(page, 'connections-empty');

  await pressButton(page, 'Connect Instagram');
  await allowAccess(page, owner);

  await expect(page.getByText(`@${getUsername(owner)}`)).toBeVisible();
});

test('an account is disconnected after a confirmation', async ({
  page,
  owner,
}) => {
  await connectAccount(owner, 'instagram');
  await page.goto('/connections');
  await page.getByText(`@${getUsername(owner)}`).click();
  await captureScreen(page, 'connections-account');

  await pressButton(page, 'Disconnect');
  await pressButton(
    page.getByRole('dialog', {name: 'Disconnect Instagram?'}),
    'Disconnect',
  );

  await expect(page.getByText('Not connected')).toHaveCount(5);
});

test('connecting Facebook asks which Page to post to', async ({
  page,
  owner,
}) => {
  await page.goto('/connections');
  await pressButton(page, 'Connect Facebook');
  await allowAccess(page, owner);
  await expect(page.getByText('Choose a Facebook Page')).toBeVisible();
  await captureScreen(page, 'connections-page-picker');

  await pressButton(page, 'Rye & Rise Catering');

  await expect(
    getButton(page, 'Facebook Rye & Rise Catering Connected'),
  ).toBeVisible();
});

test('declined consent is explained', async ({page, owner: _owner}) => {
  await page.goto('/connections');
  await pressButton(page, 'Connect TikTok');

  await pressButton(page, 'Deny');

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
  await expect(getButton(page, 'Reconnect LinkedIn')).toBeVisible();
  await captureScreen(page, 'connections');
});
