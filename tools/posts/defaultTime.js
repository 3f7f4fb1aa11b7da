// Proposes when a new post goes out. `lastPost` is a result of createLastPost, or undefined.
import {
  addDays,
  addMinutes,
  isSameDay,
  max,
  parseISO,
  roundToNearestMinutes,
  set,
} from 'date-fns';

import {combineDayAndTime, toDay} from './dates';

const DEFAULT_POST_HOUR = 9;
// Leaves time to fill in the form before the minimum lead time applies.
const DEFAULT_LEAD_MINUTES = 25;

const getNextDay = day => toDay(addDays(parseISO(day), 1));

const getEarliestTime = now =>
  roundToNearestMinutes(addMinutes(now, DEFAULT_LEAD_MINUTES), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  });

const getPreferredTime = (day, lastPost) =>
  lastPost
    ? combineDayAndTime(day, new Date(lastPost.scheduledAt))
    : set(parseISO(day), {hours: DEFAULT_POST_HOUR});

export const getDefaultPostTime = ({day, lastPost, now}) =>
  max([getPreferredTime(day, lastPost), getEarliestTime(now)]);

/** Posts that the owner schedules on one day form a series, so each follows the one before. */
export const getFirstCandidateDay = (lastPost, now) => {
  const today = toDay(now);
  if (!lastPost) {
    return today;
  }
  if (isSameDay(lastPost.savedAt, now)) {
    return getNextDay(toDay(lastPost.scheduledAt));
  }
  const hasTimePassed =
    getPreferredTime(today, lastPost) < getEarliestTime(now);
  return hasTimePassed ? getNextDay(today) : today;
};

const isDayTaken = (entries = []) =>
  entries.some(entry => entry.post?.state !== 'cancelled');

/** Prefers `plannedDay`, the day of the video's idea, to the first free day from `firstDay` on. */
export const findDefaultDay = ({plannedDay, firstDay, entriesByDay, now}) => {
  if (plannedDay && plannedDay >= toDay(now)) {
    return plannedDay;
  }
  let day = firstDay;
  while (isDayTaken(entriesByDay[day])) {
    day = getNextDay(day);
  }
  return day;
};
