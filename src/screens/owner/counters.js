import { groupDigits } from '../../utils/money';

/** `field` names the counter in the API's totals, and `dailyField` in its daily rows. */
export const COUNTERS = [
  { field: 'views', dailyField: 'views', title: 'Views', noun: 'view', icon: 'eye-outline' },
  { field: 'saves', dailyField: 'saves', title: 'Saves', noun: 'save', icon: 'heart-outline' },
  {
    field: 'contactAttempts',
    dailyField: 'contacts',
    title: 'Contacts',
    noun: 'contact attempt',
    icon: 'call-outline',
  },
  { field: 'leads', dailyField: 'leads', title: 'Leads', noun: 'lead', icon: 'people-outline' },
];

/** "Views: 214". */
export function labelCounter({ field, title }, counters) {
  return `${title}: ${groupDigits(counters[field])}`;
}
