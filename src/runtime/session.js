import { deleteAccountData } from '../stores/persistence';
import { openAccount, startAccount } from './account';

/** Restores the stored session, and returns the actions that change it. */
export async function openSession(environment, stores) {
  const { keychain } = environment.adapters;
  const getAccount = () => stores.session.getState().account;
  let stopAccount;

  async function switchAccount(user, token, stateChanges) {
    const account = await openAccount(environment, {
      userId: user?.id ?? null,
      token,
      setUser(updatedUser) {
        if (getAccount() === account) stores.session.setState({ user: updatedUser });
      },
      onUnauthenticated() {
        if (user && getAccount() === account) endSession({ isExpired: true });
      },
    });
    stopAccount?.();
    stopAccount = startAccount(account);
    await stores.session.setState({ account, user, ...stateChanges });
  }

  async function endSession(stateChanges) {
    await keychain.clearToken();
    await switchAccount(null, null, { mode: 'renter', ...stateChanges });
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

  async function deleteAccount() {
    const { services, drafts, userId } = getAccount();
    await services.accounts.requestDeletion();
    await endSession({ lastUserId: null, isExpired: false });
    stores.history.getState().clearHistory();
    stores.map.getState().clearMap();
    await Promise.all([drafts.deleteFiles(), deleteAccountData(userId)]);
  }

  // The iOS keychain outlives a reinstall, so a token counts only beside a stored user.
  const storedUser = stores.session.getState().user;
  const storedToken = storedUser && (await keychain.readToken());
  await (storedToken ? switchAccount(storedUser, storedToken) : endSession());

  return { getAccount, signIn, signOut, deleteAccount };
}
