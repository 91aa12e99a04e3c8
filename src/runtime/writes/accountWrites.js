export default {
  updateUser: {
    failureMessage: "Couldn't update your profile",
    async send(account, update) {
      account.setUser(await account.services.accounts.updateUser(update));
    },
  },
};
