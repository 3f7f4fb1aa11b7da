const {
  addDays,
  addMinutes,
  addMonths,
  format,
  setHours,
  startOfMonth,
} = require('date-fns');

const {getButton, pressButton, selectTab} = require('./support/controls');
const {API_URL} = require('./support/environment');
const {DEMO} = require('./support/footage');
const {
  PUBLISH_TIMEOUT_MS,
  allowAccess,
  connectAccount,
  createFinishedVideo,
  createIdea,
  expect,
  listLivePosts,
  revokeAccess,
  schedulePost,
  test,
  toDay,
} = require('./support/publishing');
const {captureScreen} = require('./support/screens');

const FIRST_DATE = addDays(startOfMonth(addMonths(new Date(), 1)), 11);
const SECOND_DATE = addDays(FIRST_DATE, 2);
const IDEA_TITLE = 'Stop keeping bread in the fridge';
const IDEA_SUMMARY = 'One mistake that stales a loaf overnight.';

const getDayCell = (scope, date) =>
  scope.getByRole('radio', {name: format(date, 'EEEE d MMMM')});

const getScheduledBadge = page => page.getByText('Scheduled', {exact: true});

const fetchOnlyIdea = async owner =>
  (await owner.callApi('GET', '/ideas')).items[0];

const createPlannedIdea = async owner => {
  const {id} = await createIdea(owner, IDEA_TITLE, IDEA_SUMMARY);
  await owner.callApi('PATCH', `/ideas/${id}`, {
    plannedDate: toDay(FIRST_DATE),
  });
};

/** Shows a post that is scheduled for FIRST_DATE, and resolves with a function that fetches it. */
const openScheduledDay = async (page, owner) => {
  const {id} = await schedulePost(
    owner,
    ['instagram', 'linkedin'],
    setHours(FIRST_DATE, 9),
  );
  await page.goto(`/calendar?date=${toDay(FIRST_DATE)}`);
  await expect(getScheduledBadge(page)).toBeVisible();
  return () => owner.callApi('GET', `/posts/${id}`);
};

test('an empty calendar leads to scheduling', async ({page, owner: _owner}) => {
  await page.goto('/calendar');
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await pressButton(page, 'Schedule a post');

  await expect(page.getByText('No finished videos yet')).toBeVisible();
  await captureScreen(page, 'schedule-post-empty');
});

test('a new post shows on its day although the calendar cannot be refetched', async ({
  page,
  owner,
}) => {
  await createFinishedVideo(owner);
  await connectAccount(owner, 'instagram');
  await page.goto(`/calendar?date=${toDay(FIRST_DATE)}`);
  await pressButton(page, 'Schedule a post');
  await pressButton(page, /exported/);
  await page.route(`${API_URL}/calendar*`, route => route.abort());

  await pressButton(page, 'Schedule on 1 account');

  await expect(getScheduledBadge(page)).toBeVisible();
  await expect(getDayCell(page, FIRST_DATE)).toBeChecked();
});

test('a post that is dragged to another day keeps its time', async ({
  page,
  owner,
}) => {
  await createPlannedIdea(owner);
  const fetchPost = await openScheduledDay(page, owner);
  await captureScreen(page, 'calendar-month');

  await getButton(page, `Move ${DEMO.title}`).hover();
  await page.mouse.down();
  const {x, y, width, height} = await getDayCell(
    page,
    SECOND_DATE,
  ).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 10});
  await captureScreen(page, 'calendar-drag');
  await page.mouse.up();

  await expect(getDayCell(page, SECOND_DATE)).toBeChecked();
  expect(new Date((await fetchPost()).scheduledAt)).toEqual(
    setHours(SECOND_DATE, 9),
  );
});

test('a post is edited from the day view', async ({page, owner}) => {
  await createPlannedIdea(owner);
  const fetchPost = await openScheduledDay(page, owner);
  await selectTab(page, 'Day');
  await captureScreen(page, 'calendar-day');
  await getScheduledBadge(page).click();
  await captureScreen(page, 'calendar-post-scheduled');

  await pressButton(page, 'Edit');
  await page.getByLabel('Caption', {exact: true}).fill('Corrected');
  await pressButton(page, 'Save changes');

  await expect(getButton(page, /Corrected/)).toBeVisible();
  expect(await fetchPost()).toMatchObject({caption: 'Corrected'});
});

test('a post is cancelled after a confirmation', async ({page, owner}) => {
  const fetchPost = await openScheduledDay(page, owner);
  await getScheduledBadge(page).click();

  await pressButton(page, 'Cancel post');
  await pressButton(
    page.getByRole('dialog', {name: 'Cancel this post?'}),
    'Cancel post',
  );

  await expect(getButton(page, /Cancelled/)).toBeVisible();
  expect(await fetchPost()).toMatchObject({state: 'cancelled'});
});

test('an idea is added to the calendar', async ({page, owner}) => {
  await createIdea(owner, IDEA_TITLE);
  await page.goto('/ideas');

  await pressButton(page, 'Add to calendar');
  await pressButton(page.getByRole('dialog'), /^Add to/);

  await expect(page.getByText(/^Added to/)).toBeVisible();
  const {plannedDate} = await fetchOnlyIdea(owner);
  await page.goto(`/calendar?date=${plannedDate}`);
  await expect(getButton(page, /not filmed yet/)).toBeVisible();
});

test('an idea is moved without dragging', async ({page, owner}) => {
  await createPlannedIdea(owner);
  const targetDate = addMonths(SECOND_DATE, 1);
  await page.goto(`/calendar?date=${toDay(FIRST_DATE)}`);
  await pressButton(page, /not filmed yet/);
  await captureScreen(page, 'calendar-idea');

  await pressButton(page, 'Move or remove');
  const sheet = page.getByRole('dialog');
  await pressButton(sheet, 'Next month');
  await getDayCell(sheet, targetDate).click();
  await captureScreen(page, 'calendar-move');
  await pressButton(sheet, /^Move to/);

  await expect(page.getByText(/^Moved to/)).toBeVisible();
  expect((await fetchOnlyIdea(owner)).plannedDate).toBe(toDay(targetDate));
});

test("an idea's sheet closes to show why Make shoot failed", async ({
  page,
  context,
  owner,
}) => {
  await createPlannedIdea(owner);
  await page.goto(`/calendar?date=${toDay(FIRST_DATE)}`);
  await pressButton(page, /not filmed yet/);
  await context.setOffline(true);

  await pressButton(page, /^Make shoot/);

  await expect(
    page.getByRole('status').filter({hasText: 'Check your connection'}),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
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
  await pressButton(page, 'Reconnect LinkedIn');
  await allowAccess(page, owner);
  await pressButton(page, /^Ready to retry on LinkedIn/);
  await pressButton(page, 'Retry now');

  await expect(page.getByText('Published', {exact: true})).toHaveCount(2, {
    timeout: PUBLISH_TIMEOUT_MS,
  });
  expect(await listLivePosts(owner)).toHaveLength(2);
});
