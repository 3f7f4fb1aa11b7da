import {QueryClient} from '@tanstack/react-query';

import {
  removeCalendarPost,
  setCalendarIdea,
  setCalendarPost,
} from '../../tools/api/calendarCache';

const MONTH_KEY = ['calendar', {startDate: '2026-12-26'}];
const POST = {id: 'noon', scheduledAt: '2027-01-12T12:00:00Z'};
const IDEA = {id: 'idea', plannedDate: '2027-01-12', isDismissed: false};

const applyToCalendar = (updateCache, argument) => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(MONTH_KEY, {posts: [POST], ideas: [IDEA]});
  updateCache(queryClient, argument);
  return queryClient.getQueryData(MONTH_KEY);
};

test('a new post is inserted in time order', () => {
  const post = {id: 'morning', scheduledAt: '2027-01-12T09:00:00Z'};

  expect(applyToCalendar(setCalendarPost, post).posts).toEqual([post, POST]);
});

test('a moved post replaces its cached copy', () => {
  const post = {...POST, scheduledAt: '2027-01-14T12:00:00Z'};

  expect(applyToCalendar(setCalendarPost, post).posts).toEqual([post]);
});

test('a deleted post is removed', () => {
  expect(applyToCalendar(removeCalendarPost, POST.id).posts).toEqual([]);
});

test('a moved idea replaces its cached copy', () => {
  const idea = {...IDEA, plannedDate: '2027-01-14'};

  expect(applyToCalendar(setCalendarIdea, idea).ideas).toEqual([idea]);
});

test.each([{plannedDate: null}, {isDismissed: true}])(
  'an idea with %j is removed',
  changes => {
    expect(
      applyToCalendar(setCalendarIdea, {...IDEA, ...changes}).ideas,
    ).toEqual([]);
  },
);
