import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

/** The API's date-only form, in local time. toISOString() would give yesterday before 05:30 IST. */
export function toDateString(date) {
  return format(date, 'yyyy-MM-dd');
}

/** "5 Feb", with the year when it is not this year. Takes a date string or a timestamp. */
export function formatDate(isoText) {
  const date = parseISO(isoText);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** "today", "yesterday" or "3 days ago". */
export function formatAge(timestamp) {
  const dayCount = differenceInCalendarDays(new Date(), parseISO(timestamp));
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

export function formatAvailability(availableFrom) {
  return availableFrom <= toDateString(new Date()) ? 'Available now' : `Available from ${formatDate(availableFrom)}`;
}
