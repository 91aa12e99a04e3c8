import { useNavigation } from '@react-navigation/native';
import useDuplicateListing from '../../hooks/useDuplicateListing';
import useOpenTab from '../../hooks/useOpenTab';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import { useAccount, useIsOnline } from '../../hooks/useRuntime';
import ownerWrites from '../../runtime/writes/ownerWrites';
import { buildForm } from '../../utils/listingForm';
import { TRANSITIONS } from './listingStatus';

/** What a card of My Listings can do, and its latest write that is still waiting. */
export default function useListingActions({ id, listing, draft }) {
  const { drafts, writeQueue } = useAccount();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const duplicateListing = useDuplicateListing();
  const isOnline = useIsOnline();
  const waitingType = useQueuedWrites(({ type, payload }) => type in ownerWrites && payload.listingId === id).at(
    -1,
  )?.type;

  // Offline, the button offers the action that follows the waiting one, so a Pause can be taken back.
  const waitingTransition = Object.values(TRANSITIONS).find(({ writeType }) => writeType === waitingType);
  const transition = TRANSITIONS[(!isOnline && waitingTransition?.nextStatus) || listing?.status];

  return {
    waitingType,
    transition,
    isDeleting: waitingType === 'deleteListing',
    isTransitionBusy: isOnline && waitingType !== undefined,
    runTransition: () => writeQueue.enqueue(transition.writeType, { listingId: id }),
    deleteListing: () => drafts.deleteListing(id),
    openEditor: () => navigation.navigate('ListingEditor', { listingId: id }),
    openDetail: () => navigation.navigate('ListingDetail', { listingId: id }),
    openStats: () => navigation.navigate('ListingStats', { listingId: id }),
    openLeads: () => openTab('Leads', { listingId: id }),

    duplicateListing: () => duplicateListing(draft?.form ?? buildForm(listing)),
  };
}
