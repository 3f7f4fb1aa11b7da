// A `day` is a local calendar date in the form 2027-01-12.
import {
  addDays,
  addMonths,
  format,
  isValid,
  parseISO,
  set,
  startOfMonth,
} from 'date-fns';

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
export const formatClockTime = date =>
  new Date(date).toLocaleTimeString([], {hour: 'numeric', minute: '2-digit'});

export const formatDateTime = date =>
  `${formatShortDay(toDay(date))} at ${formatClockTime(date)}`;

/** Returns `day` at the local clock time of `time`. */
export const combineDayAndTime = (day, time) =>
  set(parseISO(day), {hours: time.getHours(), minutes: time.getMinutes()});

/** Covers the month of `day`, and the weeks that overlap it. */
export const getMonthRange = day => {
  const monthStart = startOfMonth(parseISO(day));
  return {
    startDate: toDay(addDays(monthStart, -6)),
    endDate: toDay(addDays(addMonths(monthStart, 1), 6)),
  };
};
