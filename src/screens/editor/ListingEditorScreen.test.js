import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import advanceTime from '../../testing/advanceTime';
import { ErrorResponse } from '../../testing/fakeServer';
import { createFakeLocation } from '../../testing/mapFakes';
import { buildFieldRefusal, buildOwnedListing } from '../../testing/ownerServer';
import renderOwnerApp from '../../testing/renderOwnerApp';
import { TEST_USER } from '../../testing/testRuntime';

const SAVE_ROUTE = 'PUT /listings/listing-1';
const PUBLISH_ROUTE = 'POST /listings/listing-1/publish';
const HSR_LAYOUT = { id: 'hsr-layout-bengaluru', name: 'HSR Layout', city: 'Bengaluru' };
const AGARA = { id: 'agara-bengaluru', name: 'Agara', city: 'Bengaluru' };

/** Opens the editor on one step of a listing that has `status`. */
async function openEditor(status, stepName, { routes, ...options } = {}) {
  const app = await renderOwnerApp({
    listings: [buildOwnedListing({ status })],
    routes: { 'GET /places/reverse': { places: [HSR_LAYOUT, AGARA] }, ...routes },
    ...options,
  });
  if (status === 'draft') await app.press('Draft 1', 'tab');
  await app.press('Edit');
  await app.press(stepName, 'tab');
  return app;
}

async function saveDraft(app) {
  await app.press('Save draft');
  await advanceTime(0);
  return app.backend.listings.get('listing-1');
}

describe('a new listing', () => {
  test("starts with the profile's phone, which alone leaves no draft", async () => {
    const app = await renderOwnerApp({ user: { ...TEST_USER, phone: '+919845012345' } });
    await app.press('New listing');
    await app.press('Contact', 'tab');
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+91 98450 12345');

    await app.press('Close editor');

    expect(await screen.findByRole('tab', { name: 'Draft' })).toBeVisible();
    expect(app.backend.listings.size).toBe(0);
  });

  test('that is still blank after a refused Publish leaves no draft', async () => {
    const app = await renderOwnerApp();
    await app.press('New listing');
    await app.press('Contact', 'tab');
    const [id] = Object.keys(app.runtime.session.getAccount().drafts.store.getState().drafts);
    app.backend.failOnce(`POST /listings/${id}/publish`, buildFieldRefusal({ type: 'Choose a type' }));
    await app.press('Publish');
    await screen.findByText('Choose a type');

    await app.press('Close editor');
    await advanceTime(0);

    expect(app.backend.listings.get(id).status).toBe('removed');
    expect(screen.queryByText('Listing deleted')).toBeNull();
  });

  test('cannot be published offline, and says why', async () => {
    const app = await renderOwnerApp({ isOnline: false });
    await app.press('New listing');

    await app.press('Contact', 'tab');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/Publishing needs a connection/)).toBeVisible();
  });
});

describe('the steps', () => {
  test("Android's Back button opens the previous step", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor('draft', 'Price');

    act(() => addListener.mock.calls.reverse().some(([, handleBack]) => handleBack()));

    expect(screen.getByText('Step 2 of 5')).toBeVisible();
  });

  test('a PG asks for gender, sharing and meals in place of bedrooms', async () => {
    const app = await openEditor('draft', 'Basics');

    for (const choice of ['PG', 'Women', 'Twin sharing', 'Included']) await app.press(choice, 'radio');

    expect(screen.queryByText('Bedrooms')).toBeNull();
    expect(await saveDraft(app)).toMatchObject({
      type: 'pg',
      occupantGender: 'women',
      sharingCount: 2,
      mealsIncluded: true,
    });
  });

  test('1 RK is one bedroom with isRoomKitchen', async () => {
    const app = await openEditor('draft', 'Basics');

    await app.press('1 RK', 'radio');

    expect(await saveDraft(app)).toMatchObject({ bedrooms: 1, isRoomKitchen: true });
  });

  test('the chosen locality stays when the pin moves nearby', async () => {
    const app = await openEditor('draft', 'Location');

    await app.press('Agara', 'radio');
    fireEvent.press(screen.getByLabelText('Location map'), { lat: 12.92, lng: 77.64 });

    expect(await screen.findByText('Renters will see Agara, Bengaluru.')).toBeVisible();
    expect(await saveDraft(app)).toMatchObject({ lat: 12.92, lng: 77.64, localityId: AGARA.id });
  });

  test("the pin can take the phone's position", async () => {
    const position = { lat: 12.93, lng: 77.62 };
    const app = await openEditor('draft', 'Location', { adapters: { location: createFakeLocation({ position }) } });

    await app.press("I'm there now");

    expect(await saveDraft(app)).toMatchObject(position);
  });

  test('choosing a whole city asks for the locality', async () => {
    const app = await openEditor('draft', 'Location');

    await app.press('Search for the area');
    await app.press('Pune');

    expect(await screen.findByText(/centre of Pune. Now search for your locality/)).toBeOnTheScreen();
  });

  test('a pin far from any town says so', async () => {
    await openEditor('draft', 'Location', { routes: { 'GET /places/reverse': { places: [] } } });

    expect(await screen.findByText(/not near a town in India/)).toBeVisible();
  });

  test('the price step shows the median of similar homes', async () => {
    const localities = [{ ...HSR_LAYOUT, medianRent: 26500, listingCount: 12, minRent: 19000, maxRent: 42000 }];
    const app = await openEditor('draft', 'Price', { routes: { 'GET /compare': { localities } } });

    expect(await screen.findByText(/₹26,500/)).toBeVisible();
    expect(app.server.listRequests('GET /compare')[0].params).toMatchObject({ locality: HSR_LAYOUT.id, bedrooms: 2 });
  });

  test('a deposit shortcut multiplies the typed rent', async () => {
    const app = await openEditor('draft', 'Price');

    await app.type('Monthly rent', '18.5k');
    await app.press('3 months', 'radio');

    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('55,500');
  });

  test('a photo can become the cover', async () => {
    const app = await openEditor('draft', 'Photos');

    await app.press('Take a photo');
    await app.press('Make photo 2 the cover');

    expect((await saveDraft(app)).photoIds).toEqual(['uploaded-1', 'photo-1']);
  });

  test('a failed upload keeps its photo, with Retry', async () => {
    const app = await openEditor('draft', 'Photos');
    app.backend.failOnce('POST /photos', new ErrorResponse(503));

    await app.press('Choose photos');
    await app.press('Retry');

    expect(await screen.findAllByText('Uploaded')).toHaveLength(2);
  });

  test('a denied camera is explained, with a link to settings', async () => {
    const app = await openEditor('draft', 'Photos');
    const { photoPicker, linking } = app.runtime.adapters;
    photoPicker.takePhoto.mockResolvedValue({ uris: [], isDenied: true });
    linking.openSettings.mockResolvedValue();

    await app.press('Take a photo');
    await app.press('Open settings');

    expect(screen.getByText(/needs the camera/)).toBeVisible();
    expect(linking.openSettings).toHaveBeenCalled();
  });
});

describe('Publish', () => {
  test('opens the first step with an error, and marks the others', async () => {
    const app = await openEditor('draft', 'Contact');
    app.backend.failOnce(PUBLISH_ROUTE, buildFieldRefusal({ contactPhone: 'Bad phone', rent: 'Bad rent' }));

    await app.press('Publish');

    expect(await screen.findByText('Bad rent')).toBeVisible();
    await app.press('Contact, needs a fix', 'tab');
    expect(screen.getByText('Bad phone')).toBeVisible();
  });

  test('offers to post a similar home, which starts from the same fields', async () => {
    const app = await openEditor('draft', 'Contact');
    await app.press('Publish');

    await app.press('Post a similar home');
    await app.press('Price', 'tab');

    expect(screen.getByRole('heading', { name: 'New listing' })).toBeVisible();
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('28,000');
  });

  test('is blocked by an unparsable optional amount', async () => {
    const app = await openEditor('draft', 'Price');
    await app.type('Monthly maintenance (optional)', '2-3k');
    await app.press('Contact', 'tab');

    await app.press('Publish');

    expect(screen.getByText('Enter one amount, not a range')).toBeVisible();
    expect(app.server.listRequests(PUBLISH_ROUTE)).toEqual([]);
  });

  test('that fails after the editor has closed tells the owner', async () => {
    const app = await openEditor('draft', 'Contact');
    let refuse;
    app.backend.interceptOnce(PUBLISH_ROUTE, () => new Promise((resolve) => (refuse = resolve)));
    await app.press('Publish');
    await app.press('Close editor');

    await act(async () => refuse(buildFieldRefusal({ rent: 'Bad rent' })));

    expect(await screen.findByText("Couldn't publish. Bad rent")).toBeOnTheScreen();
  });

  test("after another phone's edit leads to both drafts", async () => {
    const app = await openEditor('draft', 'Contact');
    app.backend.editFromAnotherPhone('listing-1', { rent: 31000 });

    await app.press('Publish');

    expect(await screen.findByRole('tab', { name: 'Draft 2' })).toBeSelected();
  });
});

describe('a published listing', () => {
  test('shows its new rent after Save changes', async () => {
    const app = await openEditor('active', 'Price');

    await app.type('Monthly rent', '30k');
    await app.press('Save changes');

    expect(await screen.findByText(/₹30,000 \//)).toBeVisible();
  });

  test("stays in the editor with the server's field error", async () => {
    const app = await openEditor('active', 'Price');
    app.backend.failOnce(SAVE_ROUTE, buildFieldRefusal({ rent: 'Rent is too low' }));

    await app.type('Monthly rent', '100');
    await app.press('Save changes');

    expect(await screen.findByText('Rent is too low')).toBeVisible();
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('100');
  });

  test('asks before its changes are discarded, and sends nothing', async () => {
    const app = await openEditor('active', 'Price');
    await app.type('Monthly rent', '30k');

    await app.press('Close editor');
    await app.press('Discard changes');

    expect(await screen.findByText(/₹28,000 \//)).toBeVisible();
    expect(app.server.listRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('opens offline from the list, and shows its saved edit as waiting', async () => {
    const app = await renderOwnerApp({ listings: [buildOwnedListing()] });
    await screen.findByText('2 BHK flat');
    act(() => app.setOnline(false));

    await app.press('Edit');
    await app.press('3 BHK', 'radio');
    await app.press('Save changes');

    expect(await screen.findByText('Waiting for network')).toBeVisible();
    expect(screen.getByText('3 BHK flat')).toBeVisible();
  });
});
