import {formatAge, getShootBadge} from '../../tools/shoots/labels';

test("an archived take does not lower a shoot's upload progress", () => {
  const take = {localUri: 'file:///take.mov', sizeBytes: 100};
  const assets = [
    {...take, status: 'queued', progress: 0, isArchived: true},
    {...take, status: 'uploading', progress: 0.8},
  ];

  expect(getShootBadge({assets}).text).toBe('Uploading 80%');
});

test.each([
  ['2027-03-10T00:08', 'just now'],
  ['2027-03-10T00:00', 'today'],
  ['2027-03-09T23:59', 'yesterday'],
  ['2027-03-08T12:00', '8 Mar'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('the age of %s is "%s" at 00:10 on 10 March 2027', (time, expected) => {
  expect(formatAge(new Date(time), new Date('2027-03-10T00:10'))).toBe(
    expected,
  );
});
