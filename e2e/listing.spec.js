const { test, expect } = require('./support/fixtures');
const { openListing, searchPlace } = require('./support/map');

async function openPublishedListing(phone, api, fields) {
  const owner = await api.createUser('Owner');
  const listing = await owner.publishListing(fields);
  await searchPlace(phone, 'HSR Layout');
  await openListing(phone, '₹20k');
  return { owner, listing };
}

test('Call and Navigate need no sign-in, and count as contact attempts', async ({ phone, api }) => {
  const { owner, listing } = await openPublishedListing(phone, api);

  await phone.pressButton('Call');
  await expect(phone.getText('Preview: the dialler opens with +919845012345')).toBeVisible();
  await phone.pressButton('Navigate');
  await expect(phone.getText(`Preview: the maps app opens at ${listing.lat}, ${listing.lng}`)).toBeVisible();

  await expect
    .poll(() => owner.callApi('GET', `/listings/${listing.id}/stats`))
    .toMatchObject({ views: 1, contactAttempts: 2 });
});

test('the detail shows the cost to move in, the standing against similar homes and the caution', async ({
  phone,
  api,
}) => {
  const neighbour = await api.createUser('Neighbour');
  for (const rent of [24000, 25000, 26000]) await neighbour.publishListing({ rent, lat: 12.9166, lng: 77.6389 });

  await openPublishedListing(phone, api, { maintenance: 1500 });

  await expect(phone.getText('Deposit (2 months)')).toBeVisible();
  await expect(phone.getText('₹61,500')).toBeVisible();
  await expect(phone.getText('20% below similar homes nearby')).toBeVisible();
  await expect(phone.getText(/^Never pay an advance/)).toBeVisible();
});

test('a photo opens full screen', async ({ phone, api }) => {
  await openPublishedListing(phone, api);

  await phone.pressButton('Open photo 1 of 1');

  await expect(phone.getControl('img', 'Photo 1')).toBeVisible();
});

test('a report is sent after sign-in', async ({ phone, api }) => {
  await openPublishedListing(phone, api);

  await phone.pressButton('Report this listing');
  await phone.getControl('radio', 'Already rented').click();
  await phone.pressButton('Send report');
  await phone.submitSignIn((await api.createUser('Renter')).email);

  await expect(phone.getText('Thank you. We have your report')).toBeVisible();
});
