import AsyncStorage from '@react-native-async-storage/async-storage';

import { ErrorResponse } from '../../testing/fakeServer';
import {
  LISTING_ID,
  openOwnerDevice,
  SAVE_ROUTE,
  waitForRequests,
  waitForRetries,
} from '../../testing/openOwnerDevice';
import { buildFieldRefusal, buildOwnedListing } from '../../testing/ownerServer';
import { TEST_USER } from '../../testing/testRuntime';

const PUBLISH_ROUTE = `POST /listings/${LISTING_ID}/publish`;

const listStored = (device, ...fields) =>
  [...device.backend.listings.values()].map((listing) => fields.map((field) => listing[field]));

const listWriteRoutes = (device) =>
  device.server.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

async function reconnect(device) {
  device.setOnline(true);
  await waitForRequests();
}

describe('a draft', () => {
  test('that is untouched leaves nothing on the device or the server', async () => {
    const device = await openOwnerDevice();

    await device.editListing({});

    expect(device.listDrafts()).toEqual([]);
    expect(device.backend.listings.size).toBe(0);
  });

  test('moves to the server when the editor closes', async () => {
    const device = await openOwnerDevice();

    await device.editListing({ rent: '18k' });

    expect(listStored(device, 'status', 'rent')).toEqual([['draft', 18000]]);
    expect(device.listDrafts()).toEqual([]);
  });

  test('survives a restart with the editor open and no network, and syncs later', async () => {
    const firstRun = await openOwnerDevice({ isOnline: false });
    await firstRun.openEditor();
    await firstRun.drafts.updateForm(LISTING_ID, { description: 'Half a sent' });

    const secondRun = await firstRun.restart();
    await reconnect(secondRun);

    expect(listStored(secondRun, 'description')).toEqual([['Half a sent']]);
  });

  test('with an unparsable amount keeps its text on the device, and the owner is told', async () => {
    const device = await openOwnerDevice();

    await device.editListing({ rent: '18-20k' });

    expect(device.listDrafts()[0].form.rent).toBe('18-20k');
    expect(device.server.listRequests(SAVE_ROUTE)).toEqual([]);
    expect(device.listToasts()).toEqual(['Your draft is only on this phone. Enter one amount, not a range']);
  });

  test('is sent again after a server error', async () => {
    const device = await openOwnerDevice();
    device.backend.failOnce(SAVE_ROUTE, new ErrorResponse(503));

    await device.editListing({ rent: '18k' });
    await waitForRetries();

    expect(listStored(device, 'rent')).toEqual([[18000]]);
  });

  test('that is refused stays on the device, and is not sent again unchanged', async () => {
    const device = await openOwnerDevice();
    device.backend.failOnce(SAVE_ROUTE, buildFieldRefusal({ photoIds: 'A photo is gone' }));

    await device.editListing({ rent: '18k' });
    device.setOnline(false);
    await reconnect(device);

    expect(device.listDrafts()[0].form.rent).toBe('18k');
    expect(device.server.listRequests(SAVE_ROUTE)).toHaveLength(1);
    expect(device.listToasts()).toEqual(['Your draft is only on this phone. A photo is gone']);
  });

  test('keeps what is typed while its save is in flight', async () => {
    const device = await openOwnerDevice();
    device.backend.interceptOnce(SAVE_ROUTE, async (handle) => {
      await device.openEditor();
      await device.drafts.updateForm(LISTING_ID, { rent: '19k' });
      return handle();
    });

    await device.editListing({ rent: '18k' });

    expect(device.listDrafts()).toMatchObject([{ version: 1, form: { rent: '19k' } }]);
  });

  test('that changes while it is being published leaves the live listing alone', async () => {
    const device = await openOwnerDevice();
    device.backend.interceptOnce(PUBLISH_ROUTE, async (handle) => {
      await device.drafts.updateForm(LISTING_ID, { rent: '19k' });
      return handle();
    });

    await device.editListing({ rent: '18k' }, device.drafts.publishDraft);

    expect(listStored(device, 'status', 'rent')).toEqual([['active', 18000]]);
  });

  test("waits for the account's next sign-in after a 401", async () => {
    const device = await openOwnerDevice();
    device.backend.failOnce(SAVE_ROUTE, new ErrorResponse(401));
    await device.editListing({ rent: '18k' });
    expect(device.backend.listings.size).toBe(0);

    await device.runtime.session.signIn({ user: TEST_USER, token: 'new-token' });
    await waitForRequests();

    expect(listStored(device, 'rent')).toEqual([[18000]]);
  });

  test('is not shown to the next account', async () => {
    const device = await openOwnerDevice({ isOnline: false });
    await device.editListing({ rent: '18k' });

    await device.runtime.session.signIn({ user: { ...TEST_USER, id: 'user-2' }, token: 'other-token' });

    expect(device.runtime.session.getAccount().drafts.store.getState().drafts).toEqual({});
  });

  test('reports a failure to store it', async () => {
    const device = await openOwnerDevice();
    await device.openEditor();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await device.drafts.updateForm(LISTING_ID, { rent: '18k' });

    expect(device.listToasts()).toEqual([expect.stringContaining("Couldn't save your draft on this phone")]);
  });
});

describe('a lost response', () => {
  test('to a save makes no duplicate', async () => {
    const device = await openOwnerDevice();
    device.backend.loseResponseOnce(SAVE_ROUTE);

    await device.editListing({ rent: '18k' });
    await waitForRetries();

    expect(listStored(device, 'id', 'rent')).toEqual([[LISTING_ID, 18000]]);
    expect(device.listDrafts()).toEqual([]);
  });

  test('to a save makes no conflict with the next change', async () => {
    const device = await openOwnerDevice();
    device.backend.loseResponseOnce(SAVE_ROUTE);
    await device.editListing({ rent: '18k' });

    await device.editListing({ rent: '19k' });
    await waitForRetries();

    expect(listStored(device, 'id', 'rent')).toEqual([[LISTING_ID, 19000]]);
  });

  test('to Publish, then a change and Publish again, gives one active listing', async () => {
    const device = await openOwnerDevice();
    device.backend.loseResponseOnce(PUBLISH_ROUTE);
    await device.openEditor();
    await expect(device.drafts.publishDraft(LISTING_ID)).rejects.toMatchObject({ code: 'unreachable' });

    await device.drafts.updateForm(LISTING_ID, { rent: '19k' });
    await device.drafts.publishDraft(LISTING_ID);

    expect(listStored(device, 'status', 'rent')).toEqual([['active', 19000]]);
  });

  test('to Publish, then a change, leaves the live listing alone and keeps the change', async () => {
    const device = await openOwnerDevice();
    device.backend.loseResponseOnce(PUBLISH_ROUTE);

    await device.editListing({ rent: '18k' }, async (id) => {
      await expect(device.drafts.publishDraft(id)).rejects.toMatchObject({ code: 'unreachable' });
      await device.drafts.updateForm(id, { rent: '19k' });
    });
    await waitForRetries();

    expect(listStored(device, 'status', 'rent')).toEqual([['active', 18000]]);
    expect(device.listDrafts()).toMatchObject([{ isPublished: true, form: { rent: '19k' } }]);
  });
});

describe('a late draft sync', () => {
  async function syncAfterRemoteChange(changes) {
    const device = await openOwnerDevice({ listing: buildOwnedListing({ status: 'draft' }), isOnline: false });
    await device.editListing({ description: 'From this phone' });
    device.backend.editFromAnotherPhone(LISTING_ID, { description: 'From the other phone', ...changes });
    await reconnect(device);
    return device;
  }

  test.each(['draft', 'active', 'removed'])(
    'leaves a newer %s listing as it is, and keeps both texts',
    async (status) => {
      const device = await syncAfterRemoteChange({ status });

      expect(listStored(device, 'status', 'description')).toEqual([
        [status, 'From the other phone'],
        ['draft', 'From this phone'],
      ]);
    },
  );

  test('tells the owner of the conflict', async () => {
    const device = await syncAfterRemoteChange();

    expect(device.listToasts()).toEqual([expect.stringContaining('Your version is kept as a separate draft')]);
  });
});

describe('an edit to a published listing', () => {
  const openDevice = (options) => openOwnerDevice({ listing: buildOwnedListing({ rent: 28000 }), ...options });

  test('sends nothing, photos included, before it is submitted', async () => {
    const device = await openDevice();

    await device.editListing({ rent: '30k' }, (id) => device.drafts.addPhotos(id, 'library'));
    await waitForRetries();

    expect(listWriteRoutes(device)).toEqual([]);
    expect(device.listDrafts()[0].form.rent).toBe('30k');
  });

  test('that is submitted offline goes out after a restart', async () => {
    const firstRun = await openDevice({ isOnline: false });
    await firstRun.editListing({ rent: '30k' }, firstRun.drafts.submitChanges);

    const secondRun = await firstRun.restart();
    await reconnect(secondRun);

    expect(listStored(secondRun, 'rent')).toEqual([[30000]]);
    expect(secondRun.listDrafts()).toEqual([]);
  });

  test('that is waiting outlives a later edit that is discarded', async () => {
    const device = await openDevice({ isOnline: false });
    await device.editListing({ rent: '30k' }, device.drafts.submitChanges);

    await device.editListing({ rent: '99k' }, device.drafts.discardChanges);
    await reconnect(device);

    expect(listStored(device, 'rent')).toEqual([[30000]]);
  });

  test('that is waiting goes out before a later Resume', async () => {
    const device = await openDevice({ listing: buildOwnedListing({ status: 'paused' }), isOnline: false });
    await device.editListing({ rent: '30k' }, device.drafts.submitChanges);
    await device.runtime.session.getAccount().writeQueue.enqueue('resumeListing', { listingId: LISTING_ID });

    await reconnect(device);

    expect(listWriteRoutes(device)).toEqual([SAVE_ROUTE, `POST /listings/${LISTING_ID}/resume`]);
  });

  test('that is refused later keeps its text, and the owner is told', async () => {
    const device = await openDevice({ isOnline: false });
    await device.editListing({ rent: '100' }, device.drafts.submitChanges);
    device.backend.failOnce(SAVE_ROUTE, buildFieldRefusal({ rent: 'Rent is too low' }));

    await reconnect(device);

    expect(device.listDrafts()).toMatchObject([{ form: { rent: '100' }, fieldErrors: { rent: 'Rent is too low' } }]);
    expect(device.listToasts()).toEqual(["Couldn't save your changes. Rent is too low"]);
  });

  test('that meets a server error is queued, and sent later', async () => {
    const device = await openDevice();
    device.backend.failOnce(SAVE_ROUTE, new ErrorResponse(503));

    await device.editListing({ rent: '30k' }, device.drafts.submitChanges);
    await waitForRetries();

    expect(listStored(device, 'rent')).toEqual([[30000]]);
  });
});

describe('deleting', () => {
  test('a device-only draft needs no request', async () => {
    const device = await openOwnerDevice({ isOnline: false });
    await device.editListing({ rent: '18k' });

    await device.drafts.deleteListing(LISTING_ID);
    await reconnect(device);

    expect(device.server.requests.filter(({ route }) => route.includes(LISTING_ID))).toEqual([]);
  });

  test('a draft whose first save is in flight does not let it come back', async () => {
    const device = await openOwnerDevice();
    device.backend.interceptOnce(SAVE_ROUTE, async (handle) => {
      await device.drafts.deleteListing(LISTING_ID);
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return handle();
    });

    await device.editListing({ rent: '18k' });
    await waitForRetries();

    expect(listStored(device, 'status')).toEqual([['removed']]);
  });
});
