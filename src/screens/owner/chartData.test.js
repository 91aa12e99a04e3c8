import { subDays } from 'date-fns/subDays';

import { toDateString } from '../../utils/dates';
import { buildBars, findAxisMaximum } from './chartData';

function buildDaily(dayCount) {
  const today = new Date(2027, 0, 10);
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, age) => [toDateString(subDays(today, age)), { views: age + 1 }]),
  );
}

test('7 days are the latest 7, oldest first', () => {
  expect(buildBars(buildDaily(30), 'views', 7).bars.map(({ value }) => value)).toEqual([7, 6, 5, 4, 3, 2, 1]);
});

test.each([
  [45, 1],
  [46, 7],
  [1000, 28],
])('%i days have %i days a bar, and lose no count', (dayCount, expectedDaysPerBar) => {
  const { bars, daysPerBar } = buildBars(buildDaily(dayCount), 'views', Infinity);

  expect(daysPerBar).toBe(expectedDaysPerBar);
  expect(bars.reduce((sum, { value }) => sum + value, 0)).toBe((dayCount * (dayCount + 1)) / 2);
});

test.each([
  [0, 3],
  [4, 6],
  [31, 60],
  [2900, 3000],
])('the axis for a maximum of %i ends at %i', (maxValue, expected) => {
  expect(findAxisMaximum(maxValue)).toBe(expected);
});
