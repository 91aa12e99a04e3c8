import Toast from 'react-native-toast-message';

import { createOwnerServer } from './ownerServer';
import { createTestRuntime, TEST_USER } from './testRuntime';

export const LISTING_ID = 'listing-1';
export const SAVE_ROUTE = `PUT /listings/${LISTING_ID}`;

/** Long enough for a reconnect and a retry. */
export const waitForRetries = () => jest.advanceTimersByTimeAsync(60000);

export const waitForRequests = () => jest.advanceTimersByTimeAsync(0);

async function startDevice(backend, runtimeOptions) {
  const showToast = jest.spyOn(Toast, 'show').mockClear();
  const testRuntime = await createTestRuntime({ routes: backend.routes, ...runtimeOptions });
  backend.connect(testRuntime);
  const { adapters, session } = testRuntime.runtime;
  const { drafts } = session.getAccount();

  /** Opens the listing as the editor does, and returns the function that closes it. */
  async function openEditor() {
    const closeEditor = drafts.acquireDraft(LISTING_ID);
    const listing = backend.listings.get(LISTING_ID);
    await (listing ? drafts.loadListing(listing) : drafts.createDraft(LISTING_ID, {}));
    return closeEditor;
  }

  return {
    ...testRuntime,
    ...adapters,
    backend,
    drafts,
    openEditor,
    listDrafts: () => Object.values(drafts.store.getState().drafts),
    listToasts: () => showToast.mock.calls.map(([{ text1 }]) => text1),

    /** Opens the editor, makes `changes`, runs `action` if there is one, and closes the editor. */
    async editListing(changes, action) {
      const closeEditor = await openEditor();
      await drafts.updateForm(LISTING_ID, changes);
      await action?.(LISTING_ID);
      closeEditor();
      await waitForRequests();
    },

    /** Starts offline from what this device has stored. */
    restart: () =>
      startDevice(backend, {
        isOnline: false,
        adapters: { keychain: adapters.keychain, photoFiles: adapters.photoFiles, photoPicker: adapters.photoPicker },
      }),
  };
}

/** A signed-in runtime with no screens, whose server holds `listing` if one is given. */
export function openOwnerDevice({ listing, isOnline } = {}) {
  return startDevice(createOwnerServer(listing ? [listing] : []), { user: TEST_USER, isOnline });
}
