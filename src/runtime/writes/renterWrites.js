export default {
  recordEvent: {
    send: (account, event) => account.services.listings.recordEvent(event),
  },
  reportListing: {
    failureMessage: "Couldn't send your report",
    send: (account, report) => account.services.listings.reportListing(report),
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
      await account.services.savedSearches.deleteSearch(searchId);
      await account.refreshQueries('savedSearches');
    },
  },
};
