const { randomUUID } = require('node:crypto');

const { test, expect } = require('./support/fixtures');
const { getPin } = require('./support/map');

const HSR_LAYOUT_BBOX = [12.9, 77.63, 12.92, 77.65];

async function createRenterWithFavourite(api) {
  const owner = await api.createUser('Owner');
  const listing = await owner.publishListing();
  const renter = await api.createUser('Renter');
  await renter.callApi('PUT', `/favourites/${listing.id}`);
  return { owner, listing, renter };
}

async function openSavedSearch(phone, api, filters) {
  const renter = await api.createUser('Renter');
  await renter.callApi('PUT', `/searches/${randomUUID()}`, {
    name: 'HSR',
    bbox: HSR_LAYOUT_BBOX,
    filters,
    alertsOn: true,
  });
  await phone.signIn(renter);
  await phone.openTab('Saved');
  await phone.getControl('tab', 'Saved searches').click();
  await expect(phone.getButton('Open HSR')).toBeVisible();
  return renter;
}

test('a paused favourite shows "No longer available"', async ({ phone, api }) => {
  const { owner, listing, renter } = await createRenterWithFavourite(api);
  await phone.signIn(renter);
  await owner.callApi('POST', `/listings/${listing.id}/pause`);

  await phone.openTab('Saved');

  await expect(phone.getText('No longer available')).toBeVisible();
});

test('a favourite that was never opened shows its details after a cold start with no network', async ({
  phone,
  api,
}) => {
  const { listing, renter } = await createRenterWithFavourite(api);
  await phone.signIn(renter);
  await phone.waitForStoredText(listing.description);

  await phone.setOffline(true);
  await phone.launch();
  await phone.openTab('Saved');
  await phone.pressButton(/^2 BHK flat in HSR Layout/);

  await expect(phone.getText('You are offline')).toBeVisible();
  await expect(phone.getText(listing.description)).toBeVisible();
});

test('offline, the heart gives its reason and changes nothing', async ({ phone, api }) => {
  await phone.signIn((await createRenterWithFavourite(api)).renter);
  await phone.openTab('Saved');
  await expect(phone.getButton('Remove from favourites')).toBeVisible();
  await phone.setOffline(true);

  await phone.pressButton('Remove from favourites, unavailable offline');

  await expect(phone.getText('Favourites need a connection')).toBeVisible();
  await expect(phone.getButton(/^Remove from favourites/)).toBeVisible();
});

test("Open restores a saved search's area and filters", async ({ phone, api }) => {
  const owner = await api.createUser('Owner');
  await owner.publishListing({ rent: 20000 });
  await owner.publishListing({ rent: 12000, lat: 12.9166, lng: 77.6389 });
  await openSavedSearch(phone, api, { maxRent: 15000 });

  await phone.pressButton('Open HSR');

  await expect(getPin(phone, '₹12k')).toBeInViewport();
  await expect(getPin(phone, '₹20k')).toBeHidden();
});

test('an alert toggle waits offline, and is sent after reconnecting', async ({ phone, api }) => {
  const renter = await openSavedSearch(phone, api, {});
  await phone.setOffline(true);

  await phone.getControl('switch', 'Alerts for HSR').click();
  await expect(phone.getText('Waiting for network')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(async () => (await renter.callApi('GET', '/searches')).searches[0].alertsOn).toBe(false);
});

test('a saved search is deleted after confirmation', async ({ phone, api }) => {
  await openSavedSearch(phone, api, {});

  await phone.pressButton('Delete HSR');
  await phone.pressButton('Delete search');

  await expect(phone.getText('No saved searches yet')).toBeVisible();
});
