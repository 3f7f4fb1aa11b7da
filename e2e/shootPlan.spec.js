const {getButton, pressButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {expect, test} = require('./support/fixtures');
const {
  createPlannedShoot,
  DEMO,
  getDemoPath,
  uploadAsset,
} = require('./support/footage');
const {captureScreen} = require('./support/screens');
const {
  LONGEST_TITLE,
  openPlan,
  pickFiles,
  pollShoot,
  setSlowestPace,
} = require('./support/shoots');

const getScriptInput = page => page.getByRole('textbox', {name: 'Script'});

const uploadSilentTake = (owner, shootId, fields) =>
  uploadAsset(owner, getDemoPath('loaf.mp4'), {
    shootId,
    kind: 'take',
    ...fields,
  });

const uploadPhoto = (owner, shootId, fields) =>
  uploadAsset(owner, getDemoPath('logo.png'), {
    shootId,
    kind: 'photo',
    role: 'broll',
    ...fields,
  });

test('a failed plan loads after Retry', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  const isShootUrl = url => url.href.startsWith(`${API_URL}/shoots`);
  await page.route(isShootUrl, () => {});
  await page.goto(`/shoots/${shootId}`);
  await expect(page.getByLabel('Loading the shoot')).toBeVisible();
  await captureScreen(page, 'plan-loading');
  await page.route(isShootUrl, route => route.fulfill({status: 503, json: {}}));
  await page.reload();
  await expect(
    page.getByRole('heading', {name: "That didn't load"}),
  ).toBeVisible();
  await captureScreen(page, 'plan-error');

  await page.unroute(isShootUrl);
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Record')).toBeVisible();
});

test('a pasted script is saved as clean lines', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner, {script: ''});
  await openPlan(page, shootId);
  await pressButton(page, 'Type or paste a script');

  await getScriptInput(page).fill(
    DEMO.scriptLines.map(line => `• ${line}`).join('\r\n\r\n'),
  );
  await captureScreen(page, 'plan-script-editor');
  await pressButton(page, 'Done');

  await expect(getButton(page, `5 ${DEMO.scriptLines[4]}`)).toBeVisible();
  await pollShoot(owner, shootId).toMatchObject({
    script: DEMO.scriptLines.join('\n'),
  });
});

test('tapping a line puts the cursor at its end', async ({page, owner}) => {
  await openPlan(page, await createPlannedShoot(owner));
  await captureScreen(page, 'plan-script');

  await pressButton(page, `2 ${DEMO.scriptLines[1]}`);
  await page.keyboard.type(' Really.');
  await pressButton(page, 'Done');

  await expect(
    getButton(page, `2 ${DEMO.scriptLines[1]} Really.`),
  ).toBeVisible();
});

test('a script over the limit asks before it is discarded', async ({
  page,
  owner,
}) => {
  await openPlan(page, await createPlannedShoot(owner));
  await pressButton(page, 'Edit script');

  await getScriptInput(page).fill('Bread. '.repeat(3000));

  await expect(
    page.getByText('Shorten the script by 999 characters.'),
  ).toBeVisible();
  await captureScreen(page, 'plan-script-too-long');
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

test('a shot is added over the chosen line', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner, {
    title: LONGEST_TITLE,
    shotList: [],
  });
  await openPlan(page, shootId);
  await selectTab(page, 'Shot list');
  await captureScreen(page, 'plan-shots-empty');
  await pressButton(page, 'Add a shot');

  await page.getByRole('textbox', {name: 'What to film'}).fill('The starter');
  await pressButton(page, 'Next line');
  await captureScreen(page, 'plan-shot-sheet');
  await pressButton(page, 'Save shot');

  await pollShoot(owner, shootId).toMatchObject({
    shotList: [{kind: 'broll', description: 'The starter', scriptLineIndex: 1}],
  });
});

test('a clip imported for a shot takes its role', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);
  await selectTab(page, 'Shot list');

  await pickFiles(page, 'Import shot 2', getDemoPath('loaf.mp4'));

  await pollShoot(owner, shootId).toMatchObject({
    assets: [{role: 'broll', shotIndex: 1, state: 'ready'}],
  });
  await expect(page.getByText('Filmed')).toBeVisible();
  await captureScreen(page, 'plan-shots');
});

test('a clip stays with its shot when an earlier shot is removed', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await uploadPhoto(owner, shootId, {shotIndex: 2});
  await openPlan(page, shootId);
  await selectTab(page, 'Shot list');

  await pressButton(page, 'Edit shot 2');
  await pressButton(page, 'Remove shot');

  await pollShoot(owner, shootId).toMatchObject({
    shotList: [DEMO.shotList[0], DEMO.shotList[2]],
    assets: [{shotIndex: 1}],
  });
});

test('the plan offers Edit and Export once there is a cut', async ({
  page,
  owner,
}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);
  await expect(getButton(page, 'Edit')).toBeHidden();

  await pickFiles(page, 'Import', getDemoPath('take.mp4'));

  await pollShoot(owner, shootId).toMatchObject({assets: [{state: 'ready'}]});
  await expect(page.getByText('Your cut is ready')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeVisible();
  await captureScreen(page, 'plan-cut-ready');
  await pressButton(page, 'Edit');
  await expect(page).toHaveURL(/\/editor$/);
});

test('a shoot without a script counts its footage', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner, {script: '', shotList: []});
  await uploadSilentTake(owner, shootId);

  await openPlan(page, shootId);

  await expect(page.getByText('1Clip0:05Length0B-roll')).toBeVisible();
  await captureScreen(page, 'plan-without-script');
});

test('an unreviewed take opens its review', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  const take = await uploadSilentTake(owner, shootId, {isKept: false});
  await openPlan(page, shootId);
  await captureScreen(page, 'plan-unreviewed-take');

  await pressButton(page, 'Take 1, No audio');

  await expect(page).toHaveURL(`/shoots/${shootId}/takes/${take.id}`);
});

test('an archived take can be restored', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  const take = await uploadSilentTake(owner, shootId, {isKept: false});
  await owner.callApi('PATCH', `/assets/${take.id}`, {isArchived: true});
  await openPlan(page, shootId);
  await pressButton(page, /^Take 1/);
  await captureScreen(page, 'plan-archived-take');

  await pressButton(page, 'Restore take');

  await expect(page.getByText('Archived takes')).toBeHidden();
  await pollShoot(owner, shootId).toMatchObject({
    assets: [{isArchived: false, isKept: true}],
  });
});

test('a clip moves within its group', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await uploadPhoto(owner, shootId, {fileName: 'first.png'});
  await uploadPhoto(owner, shootId, {fileName: 'second.png'});
  await openPlan(page, shootId);

  await pressButton(page, 'second.png');
  await pressButton(page, 'Move earlier');

  await pollShoot(owner, shootId).toMatchObject({
    assets: [{fileName: 'second.png'}, {fileName: 'first.png'}],
  });
});

test('an imported clip plays from its tile', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await uploadAsset(owner, getDemoPath('oven.mp4'), {shootId, role: 'broll'});
  await openPlan(page, shootId);
  await pressButton(page, 'oven.mp4');
  await pressButton(page, 'Watch clip');
  await captureScreen(page, 'plan-clip-player');

  await pressButton(page, 'Play');

  await expect(page.locator('video')).toHaveJSProperty('played.length', 1);
});

test('main footage can become b-roll', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await uploadSilentTake(owner, shootId);
  await openPlan(page, shootId);

  await pressButton(page, /^Take 1/);
  await pressButton(page, 'Use as b-roll');

  await pollShoot(owner, shootId).toMatchObject({assets: [{role: 'broll'}]});
});

test('the pace changes the length and is saved', async ({page, owner}) => {
  const shootId = await createPlannedShoot(owner);
  await openPlan(page, shootId);

  await setSlowestPace(page);

  await expect(page.getByText('0:39')).toBeVisible();
  await pollShoot(owner, shootId).toMatchObject({paceWpm: 80});
});
