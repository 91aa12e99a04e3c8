import createRuntime from '../runtime/createRuntime';
import { installFakeServer } from './fakeServer';
import { createFakeLocation, FakeMapView } from './mapFakes';
import { createFakeNotifications } from './notificationFakes';
import { createFakePhotoFiles, createFakePhotoPicker } from './photoFakes';

export const TEST_USER = {
  id: 'user-1',
  email: 'user@example.com',
  displayName: 'Test User',
  phone: null,
  notificationSettings: { searchAlerts: true, messages: true, messageEmails: true, listingExpiry: true },
};

function createFakeKeychain() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => (storedToken = token),
    clearToken: async () => (storedToken = null),
  };
}

function createFakeLinking() {
  const createOpener = () => jest.fn(async () => {});
  return {
    openUrl: createOpener(),
    openDialler: createOpener(),
    openDirections: createOpener(),
    openSettings: createOpener(),
  };
}

function createFakeConnectivity(isConnected) {
  let notify;
  return {
    subscribe(listener) {
      notify = listener;
      listener(isConnected);
    },
    setConnected: (value) => notify(value),
  };
}

/**
 * A runtime on fake adapters and a fake server, signed in as `user` if one is given. To simulate a restart, call it
 * again with the first runtime's `adapters.keychain`.
 */
export async function createTestRuntime({ routes, user, isOnline = true, adapters } = {}) {
  const server = installFakeServer({ 'GET /me': user, ...routes });
  const runtime = await createRuntime({
    apiUrl: 'http://127.0.0.1',
    adapters: {
      connectivity: createFakeConnectivity(isOnline),
      DatePicker: () => null,
      keychain: createFakeKeychain(),
      linking: createFakeLinking(),
      location: createFakeLocation(),
      MapView: FakeMapView,
      notifications: createFakeNotifications(),
      photoFiles: createFakePhotoFiles(),
      photoPicker: createFakePhotoPicker(),
      ...adapters,
    },
  });
  if (user) await runtime.session.signIn({ user, token: `token-of-${user.id}` });
  return { runtime, server, setOnline: runtime.adapters.connectivity.setConnected };
}
