const {expect, test} = require('./support/fixtures');
const {captureScreen} = require('./support/screens');
const {
  createEmail,
  readMailedCode,
  requestCode,
  signIn,
} = require('./support/signIn');

test('a new owner reaches Brand setup with the mailed code', async ({page}) => {
  await page.goto('/');
  await page.getByText('No password needed.').waitFor();
  await captureScreen(page, 'sign-in');

  await signIn(page, createEmail());

  await expect(page.getByText('Tell us about your business')).toBeVisible();
});

test('a malformed email is reported beside the field', async ({page}) => {
  await page.goto('/');

  await requestCode(page, 'owner@bakery');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an email like you@yourbusiness.com.',
  );
});

test('a wrong code is reported and cleared', async ({page}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  const wrongCode =
    (await readMailedCode(email)) === '000000' ? '111111' : '000000';

  await page.getByRole('textbox', {name: 'Code'}).fill(wrongCode);

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Code'})).toBeEmpty();
  await captureScreen(page, 'code-entry-error');
});

test('requesting a code offline says so, and Retry works once online', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByText('No password needed.').waitFor();
  await context.setOffline(true);
  await requestCode(page, createEmail());
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await captureScreen(page, 'sign-in-offline');

  await context.setOffline(false);
  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText('Enter your code')).toBeVisible();
  await captureScreen(page, 'code-entry');
});

test('a revoked session signs the owner out', async ({page, owner}) => {
  await owner.callApi('DELETE', '/auth/session');

  await page.goto('/');

  await expect(
    page.getByRole('button', {name: 'Email me a code'}),
  ).toBeVisible();
});

test('a returning owner lands on Home', async ({page, owner}) => {
  await owner.callApi('DELETE', '/auth/session');
  await page.goto('/');

  await signIn(page, owner.email);

  await expect(page.getByText('No shoots yet')).toBeVisible();
});

test('the test push message appears as a notice', async ({
  page,
  owner: _owner,
}) => {
  await page.goto('/settings');
  await page.getByRole('tab', {name: 'Settings'}).waitFor();

  await page.evaluate(() => window.devServices.push.emitTestMessage());

  await expect(
    page.getByText('Test message: your video is ready.'),
  ).toBeVisible();
});
