import { formatAge, formatAvailability, toDateString } from './dates';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 0, 30)));

test('a date string is the local date, also just after midnight', () => {
  expect(toDateString(new Date())).toBe('2027-01-10');
});

test.each([
  ['2026-12-01', 'Available now'],
  ['2027-01-10', 'Available now'],
  ['2027-02-05', 'Available from 5 Feb'],
  ['2028-02-05', 'Available from 5 Feb 2028'],
])('availability from %s reads "%s"', (date, expected) => {
  expect(formatAvailability(date)).toBe(expected);
});

test('age counts calendar days', () => {
  expect(formatAge(new Date(2027, 0, 9, 23, 30).toISOString())).toBe('yesterday');
});
