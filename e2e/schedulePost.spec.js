const {differenceInMinutes, setHours, startOfTomorrow} = require('date-fns');

const {DEMO} = require('./support/footage');
const {
  PUBLISH_TIMEOUT_MS,
  connectAccount,
  createFinishedVideo,
  expect,
  listLivePosts,
  test,
} = require('./support/publishing');
const {dropNextResponse} = require('./support/lostResponses');
const {captureScreen} = require('./support/screens');

const replaceDraftCaption = async (page, caption) => {
  const field = page.getByLabel('Caption', {exact: true});
  await expect(field).not.toHaveValue('');
  await field.fill(caption);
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
  await page.getByRole('button', {name: /^Time/}).click();
  await page.getByLabel('Time of day').fill('08:15');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Schedule on 1 account'}).click();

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
  const submitButton = page.getByRole('button', {
    name: 'Schedule on 3 accounts',
  });

  await page.goto('/home');
  await page.getByRole('button', {name: /Post next/i}).click();
  await expect(page.getByLabel('Caption', {exact: true})).not.toHaveValue('');
  await captureScreen(page, 'schedule-post');
  await page.getByRole('tab', {name: 'TikTok'}).click();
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

test('a post whose response is lost is scheduled once after a retry', async ({
  page,
  owner,
}) => {
  const renderId = await createFinishedVideo(owner);
  await connectAccount(owner, 'instagram');
  await dropNextResponse(page, '/posts/*');
  const submitButton = page.getByRole('button', {
    name: 'Schedule on 1 account',
  });
  await page.goto(`/schedule?renderId=${renderId}`);
  await submitButton.click();
  await expect(page.getByText("You're offline")).toBeVisible();

  await submitButton.click();

  await expect(page.getByText('Scheduled', {exact: true})).toHaveCount(1);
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
  await page.getByRole('button', {name: /exported/}).click();
  await replaceDraftCaption(page, 'My own words');

  await context.setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'schedule-post-offline');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();

  await expect(page.getByLabel('Caption', {exact: true})).toHaveValue(
    'My own words',
  );
});
