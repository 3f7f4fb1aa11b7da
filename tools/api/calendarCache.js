// Applies a saved change to the cached months, which a slow connection refetches only later.

const updateCalendars = (queryClient, getChanges) =>
  queryClient.setQueriesData(
    {queryKey: ['calendar']},
    calendar => calendar && {...calendar, ...getChanges(calendar)},
  );

const omitById = (items, id) => items.filter(item => item.id !== id);

const comparePostTimes = (first, second) =>
  Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt);

export const setCalendarPost = (queryClient, post) =>
  updateCalendars(queryClient, ({posts}) => ({
    posts: [...omitById(posts, post.id), post].sort(comparePostTimes),
  }));

export const removeCalendarPost = (queryClient, postId) =>
  updateCalendars(queryClient, ({posts}) => ({posts: omitById(posts, postId)}));

export const setCalendarIdea = (queryClient, idea) =>
  updateCalendars(queryClient, ({ideas}) => ({
    ideas: [...omitById(ideas, idea.id), idea].filter(
      ({plannedDate, isDismissed}) => plannedDate && !isDismissed,
    ),
  }));
