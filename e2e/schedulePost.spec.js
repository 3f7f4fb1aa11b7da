const {
  addDays,
  differenceInMinutes,
  format,
  setHours,
  startOfTomorrow,
} = require('date-fns');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {DEMO} = require('./support/footage');
const {
  PUBLISH_TIMEOUT_MS,
  connectAccount,
  createFinishedVideo,
  createIdea,
  expect,
  listLivePosts,
  test,
  toDay,
} = require('./support/publishing');
const {deferRequests, dropNextResponse} = require('./support/requestFaults');
const {captureScreen} = require('./support/screens');

const getCaptionField = page => page.getByLabel('Caption', {exact: true});

const replaceDraftCaption = async (page, caption) => {
  const field = getCaptionField(page);
  await expect(field).not.toHaveValue('');
  await field.fill(caption);
};

const setTime = async (page, time) => {
  await pressButton(page, /^Time/);
  await page.getByLabel('Time of day').fill(time);
  await pressButton(page, 'Done');
};

const listUpcomingPosts = async owner => {
  const query = new URLSearchParams({
    startDate: toDay(addDays(new Date(), -1)),
    endDate: toDay(addDays(new Date(), 7)),
    timeZone: 'UTC',
  });
  return (await owner.callApi('GET', `/calendar?${query}`)).posts;
};

test('acceptance check 10: scheduled publishing', async ({
  page,
  owner,
  advanceClock,
}) => {
  const renderId = await createFinishedVideo(owner);
  await connectAccount(owner, 'instagram');
  // Far from midnight and from any daylight-saving change.
  const morning = setHours(startOfTomorrow(), 8);
  await advanceClock({
    minutes: differenceInMinutes(morning, new Date(), {roundingMethod: 'ceil'}),
  });
  await page.clock.setSystemTime(morning);

  await page.goto(`/schedule?renderId=${renderId}`);
  await replaceDraftCaption(page, 'Fresh at ten 🍞 #sourdough');
  await setTime(page, '08:15');
  await pressButton(page, 'Schedule on 1 account');

  await expect(page.getByText('Scheduled', {exact: true})).toBeVisible();
  expect(await listLivePosts(owner)).toEqual([]);

  await advanceClock({minutes: 15});

  const publishedBadge = page.getByText('Published', {exact: true});
  await expect(publishedBadge).toBeVisible({timeout: PUBLISH_TIMEOUT_MS});
  expect(await listLivePosts(owner)).toMatchObject([
    {platform: 'instagram', caption: 'Fresh at ten 🍞 #sourdough'},
  ]);
  await publishedBadge.click();
  await captureScreen(page, 'calendar-post-published');
  await page.getByRole('link', {name: 'Open on Instagram'}).click();
  await expect(page.getByText('www.instagram.com/reel/')).toBeVisible();
});

test('a suggested video is scheduled once TikTok and YouTube have their choices', async ({
  page,
  owner,
}) => {
  await createFinishedVideo(owner);
  for (const platform of ['instagram', 'tiktok', 'youtube']) {
    await connectAccount(owner, platform);
  }
  const submitButton = getButton(page, 'Schedule on 3 accounts');

  await page.goto('/home');
  await pressButton(page, /Post next/i);
  await expect(getCaptionField(page)).not.toHaveValue('');
  await captureScreen(page, 'schedule-post');
  await selectTab(page, 'TikTok');
  await page.getByLabel('TikTok caption').fill('Worth the wait');
  await submitButton.click();
  await expect(
    page.getByText('Choose who can watch on TikTok.'),
  ).toBeInViewport();
  await captureScreen(page, 'schedule-post-tiktok');
  await page.getByRole('radio', {name: 'Everyone'}).click();
  await submitButton.click();
  await expect(
    page.getByText('whether this video is made for kids'),
  ).toBeInViewport();
  await page.getByRole('radio', {name: 'Not made for kids'}).click();
  await captureScreen(page, 'schedule-post-youtube');
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'PUT',
  );
  await submitButton.click();

  expect(await (await response).json()).toMatchObject({
    captions: {tiktok: 'Worth the wait'},
    options: {
      tiktok: {privacy: 'PUBLIC_TO_EVERYONE'},
      youtube: {title: DEMO.title, isMadeForKids: false},
    },
  });
});

test('a post whose response is lost is scheduled once', async ({
  page,
  owner,
}) => {
  const renderId = await createFinishedVideo(owner);
  await connectAccount(owner, 'instagram');
  await dropNextResponse(page, '/posts/*');
  await page.goto(`/schedule?renderId=${renderId}`);

  await pressButton(page, 'Schedule on 1 account');

  await expect(page.getByText('Scheduled', {exact: true})).toBeVisible();
  expect(await listUpcomingPosts(owner)).toHaveLength(1);
});

test('a second post proposes the next day, with the same time and accounts', async ({
  page,
  owner,
}) => {
  const renderId = await createFinishedVideo(owner);
  await connectAccount(owner, 'instagram');
  await connectAccount(owner, 'linkedin');
  // Both posts must be scheduled on one day.
  const noon = setHours(startOfTomorrow(), 12);
  await page.clock.setSystemTime(noon);
  await page.goto(
    `/schedule?renderId=${renderId}&date=${toDay(addDays(noon, 3))}`,
  );
  await page.getByRole('checkbox', {name: 'LinkedIn'}).click();
  await setTime(page, '18:15');
  await pressButton(page, 'Schedule on 1 account');
  await expect(page.getByText('Scheduled', {exact: true})).toBeVisible();

  await page.goto(`/schedule?renderId=${renderId}`);

  await expect(getButton(page, /^Date/)).toHaveText(
    format(addDays(noon, 4), 'EEE d MMM'),
  );
  await expect(getButton(page, /^Time/)).toHaveText(/^6:15\sPM$/);
  await expect(getButton(page, 'Schedule on 1 account')).toBeVisible();
});

test('a video is proposed for the day that its idea was planned for', async ({
  page,
  owner,
}) => {
  const plannedDate = addDays(new Date(), 50);
  const idea = await createIdea(owner, DEMO.title);
  await owner.callApi('PATCH', `/ideas/${idea.id}`, {
    plannedDate: toDay(plannedDate),
  });
  const {shootId} = await owner.callApi('POST', `/ideas/${idea.id}/shoot`);
  await createFinishedVideo(owner, {shootId});
  await page.goto('/home');

  await pressButton(page, /Post next/i);

  await expect(getButton(page, /^Date/)).toHaveText(
    format(plannedDate, 'EEE d MMM'),
  );
});

test('scheduling waits for the drafted caption', async ({page, owner}) => {
  const renderId = await createFinishedVideo(owner);
  const releaseRequests = await deferRequests(
    page,
    `${API_URL}/shoots/*/captions`,
  );
  await page.goto(`/schedule?renderId=${renderId}`);
  await expect(getButton(page, 'Waiting for the caption…')).toBeDisabled();
  await captureScreen(page, 'schedule-post-drafting');

  releaseRequests();

  await expect(getButton(page, 'Schedule')).toBeEnabled();
});

test('changing the video replaces a drafted caption', async ({page, owner}) => {
  const renderId = await createFinishedVideo(owner);
  await createFinishedVideo(owner, {title: 'Meet our starter'});
  await page.goto(`/schedule?renderId=${renderId}`);
  await expect(getCaptionField(page)).not.toHaveValue('');

  await pressButton(page, 'Change video');
  await pressButton(page, /^Meet our starter.*exported/);

  await expect(getCaptionField(page)).toHaveValue(/Meet our starter/);
});

test('a typed caption is not discarded without a question, even offline', async ({
  page,
  context,
  owner,
}) => {
  await createFinishedVideo(owner);
  await page.goto('/schedule');
  await expect(page.getByText('Choose a video')).toBeVisible();
  await captureScreen(page, 'schedule-post-videos');
  await pressButton(page, /exported/);
  await replaceDraftCaption(page, 'My own words');

  await context.setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'schedule-post-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(getCaptionField(page)).toHaveValue('My own words');
});
