const {randomUUID} = require('node:crypto');

const {
  addDays,
  addMinutes,
  addMonths,
  format,
  setHours,
  startOfMonth,
} = require('date-fns');

const {DEMO} = require('./support/footage');
const {
  PUBLISH_TIMEOUT_MS,
  allowAccess,
  expect,
  listLivePosts,
  revokeAccess,
  schedulePost,
  test,
} = require('./support/publishing');
const {captureScreen} = require('./support/screens');

const FIRST_DATE = addDays(startOfMonth(addMonths(new Date(), 1)), 11);
const SECOND_DATE = addDays(FIRST_DATE, 2);

const toDay = date => format(date, 'yyyy-MM-dd');

const getDayCell = (scope, date) =>
  scope.getByRole('radio', {name: format(date, 'EEEE d MMMM')});

const createIdea = (owner, title) =>
  owner.callApi('POST', '/ideas', {
    id: randomUUID(),
    title,
    summary: 'One mistake that stales a loaf overnight.',
  });

test('an empty calendar leads to scheduling', async ({page, owner: _owner}) => {
  await page.goto('/calendar');
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await page.getByRole('button', {name: 'Schedule a post'}).click();

  await expect(page.getByText('No finished videos yet')).toBeVisible();
  await captureScreen(page, 'schedule-post-empty');
});

test('a post is dragged to another day, edited and cancelled', async ({
  page,
  owner,
}) => {
  const post = await schedulePost(
    owner,
    ['instagram', 'linkedin'],
    setHours(FIRST_DATE, 9),
  );
  const idea = await createIdea(owner, 'Stop keeping bread in the fridge');
  await owner.callApi('PATCH', `/ideas/${idea.id}`, {
    plannedDate: toDay(FIRST_DATE),
  });
  const getPost = () => owner.callApi('GET', `/posts/${post.id}`);
  await page.goto(`/calendar?date=${toDay(FIRST_DATE)}`);
  const scheduledBadge = page.getByText('Scheduled', {exact: true});
  await expect(scheduledBadge).toBeVisible();
  await captureScreen(page, 'calendar-month');
  await page.getByRole('tab', {name: 'Day', exact: true}).click();
  await captureScreen(page, 'calendar-day');
  await page.getByRole('tab', {name: 'Month'}).click();

  await page.getByRole('button', {name: `Move ${DEMO.title}`}).hover();
  await page.mouse.down();
  const {x, y, width, height} = await getDayCell(
    page,
    SECOND_DATE,
  ).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 10});
  await captureScreen(page, 'calendar-drag');
  await page.mouse.up();
  await expect(getDayCell(page, SECOND_DATE)).toBeChecked();
  expect(new Date((await getPost()).scheduledAt)).toEqual(
    setHours(SECOND_DATE, 9),
  );

  await scheduledBadge.click();
  await captureScreen(page, 'calendar-post-scheduled');
  await page.getByRole('button', {name: 'Edit', exact: true}).click();
  await page.getByLabel('Caption', {exact: true}).fill('Corrected');
  await page.getByRole('button', {name: 'Save changes'}).click();
  await scheduledBadge.click();
  await page.getByRole('button', {name: 'Cancel post'}).click();
  await page
    .getByRole('dialog', {name: 'Cancel this post?'})
    .getByRole('button', {name: 'Cancel post'})
    .click();

  await expect(page.getByRole('button', {name: /Cancelled/})).toBeVisible();
  expect(await getPost()).toMatchObject({
    caption: 'Corrected',
    state: 'cancelled',
  });
});

test('an idea is added to the calendar, and moved without dragging', async ({
  page,
  owner,
}) => {
  await createIdea(owner, 'Meet our starter');
  await page.goto('/ideas');
  await page.getByRole('button', {name: 'Add to calendar'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Add to/})
    .click();
  await expect(page.getByText(/^Added to/)).toBeVisible();
  const getIdea = async () => (await owner.callApi('GET', '/ideas')).items[0];

  await page.goto(`/calendar?date=${(await getIdea()).plannedDate}`);
  await page.getByRole('button', {name: /not filmed yet/}).click();
  await captureScreen(page, 'calendar-idea');
  await page.getByRole('button', {name: 'Move or remove'}).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', {name: 'Next month'}).click();
  await sheet.getByRole('radio', {name: / 15 /}).click();
  await captureScreen(page, 'calendar-move');
  await sheet.getByRole('button', {name: /^Move to/}).click();

  await expect(page.getByText(/^Moved to/)).toBeVisible();
  expect((await getIdea()).plannedDate).toMatch(/-15$/);
});

test('a failed post shows on Home and is retried after reconnecting', async ({
  page,
  owner,
  advanceClock,
}) => {
  await schedulePost(
    owner,
    ['instagram', 'linkedin'],
    addMinutes(new Date(), 30),
  );
  await revokeAccess(owner, 'linkedin');
  await advanceClock({minutes: 30});

  await page.goto('/home');
  const notice = page.getByText("Didn't post to LinkedIn");
  await expect(notice).toBeVisible({timeout: PUBLISH_TIMEOUT_MS});
  await captureScreen(page, 'home-failed-post');
  await notice.click();
  await expect(page.getByText('Reconnect account')).toBeVisible();
  await captureScreen(page, 'calendar-post-failed');
  await page.getByRole('button', {name: 'Reconnect LinkedIn'}).click();
  await allowAccess(page, owner);
  await page.getByRole('button', {name: 'Ready to retry on LinkedIn'}).click();
  await page.getByRole('button', {name: 'Retry now'}).click();

  await expect(page.getByText('Published', {exact: true})).toHaveCount(2, {
    timeout: PUBLISH_TIMEOUT_MS,
  });
  expect(await listLivePosts(owner)).toHaveLength(2);
});
