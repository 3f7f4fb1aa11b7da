const {getButton, pressButton} = require('./support/controls');
const {expect, test} = require('./support/fixtures');
const {getDemoPath} = require('./support/footage');
const {deferRequests} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');
const {PART_URL, pickFiles} = require('./support/shoots');

test('Brand setup saves the logo, colours and fonts', async ({
  page,
  newAccount,
}) => {
  await page.goto('/');
  await page.getByLabel('Business name').fill('Rye & Rise');
  await page.getByLabel('What you do').fill('Neighbourhood bakery');
  await captureScreen(page, 'brand-business');
  await pressButton(page, 'Continue');

  await pickFiles(page, 'Add logo', getDemoPath('logo.png'));
  await page.getByText('logo.png').waitFor();
  await pressButton(page, 'Add a colour');
  await page.getByLabel('Hex code').fill(' 27423a');
  await captureScreen(page, 'brand-colour');
  await pressButton(page, 'Use colour');
  await pressButton(page, /^Body font/);
  await captureScreen(page, 'brand-font');
  await page.getByRole('radio', {name: 'Nunito'}).click();
  await captureScreen(page, 'brand-appearance');
  await pressButton(page, 'Save brand');

  await expect(page.getByText('No shoots yet')).toBeVisible();
  expect((await newAccount.callApi('GET', '/brand')).brand).toMatchObject({
    name: 'Rye & Rise',
    colors: ['#F4B23E', '#27423A'],
    bodyFont: 'Nunito',
    logo: {hasAlpha: true},
  });
});

test('a blank business name is reported beside the field', async ({
  page,
  newAccount: _newAccount,
}) => {
  await page.goto('/');
  await page.getByLabel('Business name').fill('   ');

  await pressButton(page, 'Continue');

  await expect(page.getByText('Enter your business name.')).toBeVisible();
  await captureScreen(page, 'brand-errors');
});

test('an edited brand is saved', async ({page, owner}) => {
  await page.goto('/brand');
  await page.getByLabel('Business name').fill('Crumb & Co');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Save brand');

  await expect(page.getByText('Brand saved.')).toBeVisible();
  expect((await owner.callApi('GET', '/brand')).brand.name).toBe('Crumb & Co');
});

test('the brand cannot be saved until its logo has uploaded', async ({
  page,
  owner: _owner,
}) => {
  const releaseUpload = await deferRequests(page, PART_URL);
  await page.goto('/brand');
  await pressButton(page, 'Continue');

  await pickFiles(page, 'Add logo', getDemoPath('logo.png'));

  await expect(getButton(page, 'Adding your logo')).toBeDisabled();
  await captureScreen(page, 'brand-logo-uploading');
  releaseUpload();
  await expect(getButton(page, 'Save brand')).toBeEnabled();
});

test('leaving with unsaved changes asks first', async ({
  page,
  owner: _owner,
}) => {
  await page.goto('/brand');
  await page.getByLabel('Business name').fill('Crumb & Co');

  await pressButton(page, 'Back');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
