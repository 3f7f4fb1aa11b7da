import {getMonthRange, getToday, parseDayParam} from '../../tools/posts/dates';

test("a month's range includes the neighbouring days of its first and last week", () => {
  expect(getMonthRange('2027-01-31')).toEqual({
    startDate: '2026-12-26',
    endDate: '2027-02-07',
  });
});

test('an invalid day in a link means today', () => {
  expect(parseDayParam('2027-02-31')).toBe(getToday());
});
