import { showSuccessToast } from '../../utils/feedback';

export default {
  recordEvent: {
    send: (account, event) => account.services.listings.recordEvent(event),
  },
  reportListing: {
    failureMessage: "Couldn't send your report",
    async send(account, report) {
      await account.services.listings.reportListing(report);
      showSuccessToast('Thank you. We have your report');
    },
  },
  setSearchAlerts: {
    failureMessage: "Couldn't change the alert",
    async send(account, { searchId, alertsOn }) {
      await account.services.savedSearches.setAlerts(searchId, alertsOn);
      await account.refreshQueries('savedSearches');
    },
  },
  deleteSearch: {
    failureMessage: "Couldn't delete the search",
    async send(account, { searchId }) {
      await account.services.savedSearches.deleteSearch(searchId).catch((error) => {
        // A repeat of a request that succeeded is a 404.
        if (error.status !== 404) throw error;
      });
      await account.refreshQueries('savedSearches');
    },
  },
};
