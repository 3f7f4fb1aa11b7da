const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {captureScreen} = require('./support/screens');

const SCREENS = [
  {name: 'ideas', path: '/ideas', apiPath: '/ideas'},
  {name: 'plans', path: '/plans', apiPath: '/products'},
  {name: 'credit-history', path: '/credits', apiPath: '/credits/history'},
  {name: 'account', path: '/account', apiPath: '/account'},
  {name: 'calendar', path: '/calendar', apiPath: '/calendar'},
  {name: 'schedule-post', path: '/schedule', apiPath: '/finished-videos'},
  {name: 'connections', path: '/connections', apiPath: '/connections'},
];

for (const {name, path, apiPath} of SCREENS) {
  test(`${name} shows skeletons, then a server error, and loads on Retry`, async ({
    page,
    owner: _owner,
  }) => {
    let sendError;
    const errorDelay = new Promise(resolve => {
      sendError = resolve;
    });
    await page.route(`${API_URL}${apiPath}*`, async route => {
      await errorDelay;
      await route.fulfill({status: 500, json: {}});
    });
    const skeletons = page.getByRole('progressbar', {name: 'Loading'}).first();
    const errorMessage = page.getByText('Something went wrong');
    await page.goto(path);
    await expect(skeletons).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    sendError();
    await expect(errorMessage).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await page.unrouteAll();

    await page.getByRole('button', {name: 'Retry'}).click();

    await expect(errorMessage.or(skeletons)).toBeHidden();
  });
}
