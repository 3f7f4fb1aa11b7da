// An entry is {id, day, title, color} with either `post` or `idea`.
import {toDay} from './dates';

const BADGE_BY_STATE = {
  scheduled: {text: 'Scheduled', color: 'accentText'},
  publishing: {text: 'Publishing', color: 'accentText'},
  published: {text: 'Published', color: 'success'},
  failed: {text: 'Failed', color: 'danger'},
  cancelled: {text: 'Cancelled', color: 'textMuted'},
};
const UNKNOWN_OUTCOME_BADGE = {text: 'Not confirmed', color: 'danger'};

export const isOutcomeUnknown = delivery =>
  delivery.errorKind === 'outcome_unknown';

export const isReconnectNeeded = ({account, state, errorKind}) =>
  account?.status === 'expired' &&
  (state === 'scheduled' || errorKind === 'reconnect');

export const listDeliveries = (post, state) =>
  post.deliveries.filter(delivery => delivery.state === state);

export const getDeliveryBadge = delivery =>
  isOutcomeUnknown(delivery)
    ? UNKNOWN_OUTCOME_BADGE
    : BADGE_BY_STATE[delivery.state];

export const getPostBadge = post => {
  if (post.state !== 'failed') {
    return BADGE_BY_STATE[post.state];
  }
  const publishedCount = listDeliveries(post, 'published').length;
  if (publishedCount > 0) {
    const text = `${publishedCount} of ${post.deliveries.length} published`;
    return {text, color: 'danger'};
  }
  return listDeliveries(post, 'failed').some(isOutcomeUnknown)
    ? UNKNOWN_OUTCOME_BADGE
    : BADGE_BY_STATE.failed;
};

/** Fits a caption or a summary into a preview of a few lines. */
export const collapseWhitespace = text => text.replace(/\s+/g, ' ');

export const createPostEntry = post => ({
  id: post.id,
  day: toDay(post.scheduledAt),
  title: post.title,
  color: getPostBadge(post).color,
  post,
});

export const createIdeaEntry = idea => ({
  id: idea.id,
  day: idea.plannedDate,
  title: idea.title,
  color: 'warning',
  idea,
});

export const groupEntriesByDay = ({posts = [], ideas = []} = {}) => {
  const entriesByDay = {};
  for (const entry of [
    ...posts.map(createPostEntry),
    ...ideas.map(createIdeaEntry),
  ]) {
    entriesByDay[entry.day] ??= [];
    entriesByDay[entry.day].push(entry);
  }
  return entriesByDay;
};
