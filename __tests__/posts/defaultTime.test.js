import {
  findDefaultDay,
  getDefaultPostTime,
  getFirstCandidateDay,
} from '../../tools/posts/defaultTime';

const NOW = new Date(2027, 0, 8, 14, 10);

describe('the default time', () => {
  test('of a first post is 9:00', () => {
    expect(getDefaultPostTime({day: '2027-01-12', now: NOW})).toEqual(
      new Date(2027, 0, 12, 9),
    );
  });

  test("is the last post's clock time", () => {
    const lastPost = {scheduledAt: '2027-01-11T18:15'};

    expect(getDefaultPostTime({day: '2027-07-12', lastPost, now: NOW})).toEqual(
      new Date(2027, 6, 12, 18, 15),
    );
  });

  test('for today is a half hour that leaves time for the form', () => {
    expect(getDefaultPostTime({day: '2027-01-08', now: NOW})).toEqual(
      new Date(2027, 0, 8, 15),
    );
  });
});

describe('the first candidate day', () => {
  test('follows a post that the owner scheduled today', () => {
    const lastPost = {
      savedAt: '2027-01-08T13:00',
      scheduledAt: '2027-01-11T18:00',
    };

    expect(getFirstCandidateDay(lastPost, NOW)).toBe('2027-01-12');
  });

  test("is today while an older post's clock time is still ahead", () => {
    const lastPost = {
      savedAt: '2027-01-02T13:00',
      scheduledAt: '2027-02-14T18:00',
    };

    expect(getFirstCandidateDay(lastPost, NOW)).toBe('2027-01-08');
  });

  test("is tomorrow once an older post's clock time has passed", () => {
    const lastPost = {
      savedAt: '2027-01-02T13:00',
      scheduledAt: '2027-01-03T09:00',
    };

    expect(getFirstCandidateDay(lastPost, NOW)).toBe('2027-01-09');
  });
});

describe('the default day', () => {
  const findDay = options =>
    findDefaultDay({
      firstDay: '2027-01-11',
      entriesByDay: {},
      now: NOW,
      ...options,
    });

  test('skips days with a post or an idea', () => {
    const entriesByDay = {
      '2027-01-11': [{post: {state: 'scheduled'}}],
      '2027-01-12': [{idea: {}}],
    };

    expect(findDay({entriesByDay})).toBe('2027-01-13');
  });

  test('can be the day of a cancelled post', () => {
    const entriesByDay = {'2027-01-11': [{post: {state: 'cancelled'}}]};

    expect(findDay({entriesByDay})).toBe('2027-01-11');
  });

  test("is the planned day of the video's idea", () => {
    expect(findDay({plannedDay: '2027-01-20'})).toBe('2027-01-20');
  });

  test('ignores a planned day that has passed', () => {
    expect(findDay({plannedDay: '2027-01-07'})).toBe('2027-01-11');
  });
});
