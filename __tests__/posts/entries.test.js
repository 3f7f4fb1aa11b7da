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
