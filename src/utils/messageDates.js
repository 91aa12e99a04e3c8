import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './dates';

const countDaysSince = (timestamp) => differenceInCalendarDays(new Date(), parseISO(timestamp));

/** "9:41 am". */
export function formatTime(timestamp) {
  return format(parseISO(timestamp), 'h:mm aaa');
}

/** "Today", "Yesterday", a weekday within the last week, or "5 Feb". */
export function formatDay(timestamp) {
  const dayCount = countDaysSince(timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount < daysInWeek ? format(parseISO(timestamp), 'EEEE') : formatDate(timestamp);
}

/** The time for a timestamp of today, and the day for an earlier one. */
export function formatTimeOrDay(timestamp) {
  return countDaysSince(timestamp) <= 0 ? formatTime(timestamp) : formatDay(timestamp);
}
