import { daysInWeek } from 'date-fns/constants';

// More bars than this are too thin to read on a 320-point screen.
const MAX_BAR_COUNT = 45;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

export const SECTION_COUNT = 3;

/**
 * The bars of one counter over the last `dayCount` days, oldest first. A long history has a bar for each week or
 * several weeks, counted back from today.
 * @returns {{ daysPerBar: number, bars: { date: string, value: number }[] }} `date` is a bar's first day.
 */
export function buildBars(daily, dailyField, dayCount) {
  const dates = Object.keys(daily).sort().slice(-dayCount);
  const weeksPerBar = Math.ceil(dates.length / daysInWeek / MAX_BAR_COUNT);
  const daysPerBar = dates.length <= MAX_BAR_COUNT ? 1 : weeksPerBar * daysInWeek;

  const bars = [];
  for (let endIndex = dates.length; endIndex > 0; endIndex -= daysPerBar) {
    const barDates = dates.slice(Math.max(endIndex - daysPerBar, 0), endIndex);
    bars.unshift({ date: barDates[0], value: barDates.reduce((sum, date) => sum + daily[date][dailyField], 0) });
  }
  return { daysPerBar, bars };
}

/** "day", "week" or "2 weeks". */
export function describeBarPeriod(daysPerBar) {
  if (daysPerBar === 1) return 'day';
  return daysPerBar === daysInWeek ? 'week' : `${daysPerBar / daysInWeek} weeks`;
}

/** The top of an axis that holds `maxValue` in SECTION_COUNT round, whole steps. */
export function findAxisMaximum(maxValue) {
  const minStep = Math.max(maxValue / SECTION_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ROUND_STEPS.find((step) => step * magnitude >= minStep) * magnitude * SECTION_COUNT;
}
