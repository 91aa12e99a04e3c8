import { useAccountPages } from '../../hooks/useAccountQuery';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';

function useLeadPages(listingId) {
  return useAccountPages(['leads', 'list', listingId ?? 'all'], 'leads', (services, cursor) =>
    services.conversations.listLeads({ listingId, cursor }),
  );
}

function applyQueuedStatus(lead, writes) {
  const write = writes.findLast(({ payload }) => payload.conversationId === lead.conversationId);
  return { ...lead, status: write?.payload.leadStatus ?? lead.status, isWaiting: write !== undefined };
}

/** The leads of `listingId`, or of every listing when it is undefined, and the listings that have any. */
export default function useLeads(listingId) {
  const writes = useQueuedWrites(({ type }) => type === 'setLeadStatus');
  const listings = useAccountPages(['leads', 'listings'], 'listings', (services, cursor) =>
    services.conversations.listLeadListings(cursor),
  );
  const allLeads = useLeadPages();
  const { query, items } = useLeadPages(listingId);
  useRefreshOnFocus('leads');

  // Until a listing's own page has loaded, and offline, its leads come from the list of all.
  const leads = query.data ? items : allLeads.items.filter(({ listing }) => listing.id === listingId);
  return { query, listings, leads: leads.map((lead) => applyQueuedStatus(lead, writes)) };
}
