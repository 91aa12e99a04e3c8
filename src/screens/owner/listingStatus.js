import { secondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const EXPIRY_WARNING_DAYS = 3;

/** The one lifecycle action of each published status. `writeType` is a key of runtime/writes/ownerWrites.js. */
export const TRANSITIONS = {
  active: { title: 'Pause', icon: 'pause-outline', writeType: 'pauseListing', nextStatus: 'paused' },
  paused: { title: 'Resume', icon: 'play-outline', writeType: 'resumeListing', nextStatus: 'active' },
  expired: { title: 'Renew', icon: 'refresh-outline', writeType: 'renewListing', nextStatus: 'active' },
};

/** The server's figure ages in the cache, and the phone's clock can be slow, so the smaller of the two applies. */
function countDaysLeft({ remainingSeconds, expiresAt }) {
  const secondsByClock = expiresAt ? (parseISO(expiresAt) - Date.now()) / 1000 : Infinity;
  return Math.ceil(Math.min(remainingSeconds, secondsByClock) / secondsInDay);
}

/** The props of a listing's status Badge. */
export function describeStatus(listing) {
  if (listing.status === 'draft') return { title: 'Draft' };
  if (listing.status === 'removed') return { title: 'Deleted', tone: 'danger' };
  if (listing.status === 'expired') return { title: `Expired ${formatDate(listing.expiresAt)}`, tone: 'danger' };

  const dayCount = countDaysLeft(listing);
  const title = dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Time is up';
  if (listing.status === 'paused') return { title, icon: 'pause' };
  return { title, tone: dayCount > EXPIRY_WARNING_DAYS ? 'success' : 'warning' };
}
