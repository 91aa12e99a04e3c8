import { showSuccessToast } from '../../utils/feedback';
import { cacheOwnedListing, refreshOwnedListing } from '../ownedListingsCache';

/** `methodName` is the listing service's call. */
function buildTransition(methodName, successMessage, failureMessage) {
  return {
    failureMessage,
    async send(account, { listingId }) {
      // A waiting edit goes first, so that Resume and Renew do not alert renters to the old rent.
      await account.drafts.flushDraft(listingId);
      await cacheOwnedListing(account, listingId, await account.services.listings[methodName](listingId));
      showSuccessToast(successMessage);
    },
    onRefusal: (account, { listingId }) => refreshOwnedListing(account, listingId),
  };
}

export default {
  pauseListing: buildTransition('pauseListing', 'Paused. Your days left are kept', "Couldn't pause your listing"),
  resumeListing: buildTransition('resumeListing', 'Your listing is back on the map', "Couldn't resume your listing"),
  renewListing: buildTransition('renewListing', 'Renewed for 30 days', "Couldn't renew your listing"),

  deleteListing: {
    failureMessage: "Couldn't delete your listing",
    async send(account, { listingId, isSilent }) {
      // A first save that is still in flight would create the listing after its deletion.
      await account.drafts.flushDraft(listingId);
      try {
        await account.services.listings.deleteListing(listingId);
      } catch (error) {
        // A 404 is a draft that never reached the server.
        if (error.status !== 404) throw error;
      }
      await cacheOwnedListing(account, listingId, null);
      if (!isSilent) showSuccessToast('Listing deleted');
    },
  },
};
