import { deleteAccountData } from '../stores/persistence';
import { openAccount, startAccount } from './account';

/** Restores the stored session, and returns the actions that change it. */
export async function openSession(environment, stores) {
  const { keychain } = environment.adapters;
  const getAccount = () => stores.session.getState().account;
  let stopAccount;
  let lastTransition;
  // The account whose deletion request had no response. A 401 then shows that the server received it.
  let unconfirmedDeletion = null;

  /** Transitions run one at a time, since several 401s, or a deletion and its revocation, arrive together. */
  function runExclusively(transition) {
    lastTransition = Promise.allSettled([lastTransition]).then(transition);
    return lastTransition;
  }

  async function switchAccount(user, token, stateChanges) {
    const account = await openAccount(environment, {
      userId: user?.id ?? null,
      token,
      setUser(updatedUser) {
        if (getAccount() === account) stores.session.setState({ user: updatedUser });
      },
      onUnauthenticated: () =>
        runExclusively(async () => {
          if (!user || getAccount() !== account) return;
          await (unconfirmedDeletion === account ? eraseAccount(account) : endSession({ isExpired: true }));
        }),
    });
    stopAccount?.();
    stopAccount = startAccount(account);
    await stores.session.setState({ account, user, ...stateChanges });
  }

  async function endSession(stateChanges) {
    // A token that stays behind is never read without a stored user.
    await keychain.clearToken().catch((error) => console.warn('clearToken failed', error));
    await switchAccount(null, null, { mode: 'renter', isExpired: false, ...stateChanges });
  }

  async function signIn({ user, token }) {
    const { lastUserId } = stores.session.getState();
    if (lastUserId && lastUserId !== user.id) stores.history.getState().clearHistory();
    await keychain.writeToken(token);
    await switchAccount(user, token, { lastUserId: user.id });
  }

  /** Works offline too: the token is discarded whether or not the server hears of it. */
  async function signOut() {
    const { services } = getAccount();
    await endSession();
    services.accounts.signOut().catch((error) => console.warn('POST /auth/sign-out failed', error.code));
  }

  async function eraseAccount({ drafts, userId }) {
    await endSession({ lastUserId: null });
    stores.history.getState().clearHistory();
    stores.map.getState().clearMap();
    await Promise.all([drafts.deleteFiles(), deleteAccountData(userId)]);
  }

  async function deleteAccount() {
    const account = getAccount();
    try {
      await account.services.accounts.requestDeletion();
    } catch (error) {
      if (error.status === undefined) unconfirmedDeletion = account;
      throw error;
    }
    await eraseAccount(account);
  }

  // The iOS keychain outlives a reinstall, so a token counts only beside a stored user.
  const storedUser = stores.session.getState().user;
  const storedToken = storedUser && (await keychain.readToken());
  await runExclusively(() => (storedToken ? switchAccount(storedUser, storedToken) : endSession()));

  return {
    getAccount,
    signIn: (signInResult) => runExclusively(() => signIn(signInResult)),
    signOut: () => runExclusively(signOut),
    deleteAccount: () => runExclusively(deleteAccount),
  };
}
