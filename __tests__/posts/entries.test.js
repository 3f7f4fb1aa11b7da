import {getMonthRange, getToday, parseDayParam} from '../../tools/posts/dates';
import {getPostBadge, groupEntriesByDay} from '../../tools/posts/entries';

test('a post just before midnight stays on its local day, ahead of the ideas', () => {
  const scheduledAt = new Date(2027, 0, 12, 23, 59).toISOString();

  const entriesByDay = groupEntriesByDay({
    posts: [{id: 'post', state: 'scheduled', scheduledAt}],
    ideas: [{id: 'idea', plannedDate: '2027-01-12'}],
  });

  expect(entriesByDay).toMatchObject({
    '2027-01-12': [{id: 'post'}, {id: 'idea'}],
  });
});

test.each([
  ['1 of 2 published', [{state: 'published'}, {state: 'failed'}]],
  ['Not confirmed', [{state: 'failed', errorKind: 'outcome_unknown'}]],
  ['Failed', [{state: 'failed', errorKind: 'reconnect'}]],
])('a failed post can read "%s"', (expectedText, deliveries) => {
  expect(getPostBadge({state: 'failed', deliveries}).text).toBe(expectedText);
});

test("a month's range includes the neighbouring days of its first and last week", () => {
  expect(getMonthRange('2027-01-31')).toEqual({
    startDate: '2026-12-26',
    endDate: '2027-02-07',
  });
});

test('an invalid day in a link means today', () => {
  expect(parseDayParam('2027-02-31')).toBe(getToday());
});
