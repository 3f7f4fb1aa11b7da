// A `day` is a local calendar date in the form 2027-01-12.
import {
  addDays,
  addMinutes,
  addMonths,
  format,
  isValid,
  max,
  parseISO,
  roundToNearestMinutes,
  set,
  startOfMonth,
} from 'date-fns';

const DEFAULT_POST_HOUR = 9;
// Leaves time to fill in the form before the minimum lead time applies.
const DEFAULT_LEAD_MINUTES = 25;

export const toDay = date => format(date, 'yyyy-MM-dd');

export const getToday = () => toDay(new Date());

/** A link can carry any text, so an invalid or missing day means today. */
export const parseDayParam = (text = '') =>
  isValid(parseISO(text)) ? toDay(parseISO(text)) : getToday();

export const getTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Formats "Europe/London" as "London time". */
export const formatTimeZone = timeZone =>
  `${timeZone.split('/').pop().replaceAll('_', ' ')} time`;

export const formatShortDay = day => format(parseISO(day), 'EEE d MMM');

export const formatLongDay = day => format(parseISO(day), 'EEEE d MMMM');

/** Uses the 12-hour or 24-hour clock of the phone's locale. */
export const formatTime = date =>
  new Date(date).toLocaleTimeString([], {hour: 'numeric', minute: '2-digit'});

export const formatDateTime = date =>
  `${formatShortDay(toDay(date))} at ${formatTime(date)}`;

/** Returns `day` at the local clock time of `time`. */
export const combineDayAndTime = (day, time) =>
  set(parseISO(day), {hours: time.getHours(), minutes: time.getMinutes()});

export const getDefaultPostTime = (day, now) =>
  max([
    set(parseISO(day), {hours: DEFAULT_POST_HOUR}),
    roundToNearestMinutes(addMinutes(now, DEFAULT_LEAD_MINUTES), {
      nearestTo: 30,
      roundingMethod: 'ceil',
    }),
  ]);

/** Covers the month of `day`, and the weeks that overlap it. */
export const getMonthRange = day => {
  const monthStart = startOfMonth(parseISO(day));
  return {
    startDate: toDay(addDays(monthStart, -6)),
    endDate: toDay(addDays(addMonths(monthStart, 1), 6)),
  };
};
