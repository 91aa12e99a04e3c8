import { formatTimeOrDay } from './messageDates';

test.each([
  ['2027-03-10T00:05:00', '12:05 am'],
  ['2027-03-09T23:59:00', 'Yesterday'],
  ['2027-03-04T12:00:00', 'Thursday'],
  ['2027-03-03T12:00:00', '3 Mar'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('on 10 March 2027, %s reads "%s"', (timestamp, expected) => {
  jest.setSystemTime(new Date('2027-03-10T09:00:00'));

  expect(formatTimeOrDay(timestamp)).toBe(expected);
});
