const { test, expect } = require('./support/fixtures');
const { getPin, searchPlace } = require('./support/map');

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };

test('acceptance 11: flats at ₹15k, ₹18k and ₹30k give a median of ₹18,000', async ({ phone, api }) => {
  const owner = await api.createUser('Owner');
  for (const rent of [15000, 18000, 30000]) await owner.publishListing({ rent });
  await searchPlace(phone, 'HSR Layout');

  await phone.pressButton(/^Compare/);

  await expect(phone.getButton('HSR Layout: median ₹18,000, 3 listings · ₹15,000–₹30,000')).toBeVisible();
});

test('a locality with too few listings has no median, and its row moves the map', async ({ phone, api }) => {
  await (await api.createUser('Owner')).publishListing({ rent: 32000, ...KORAMANGALA });
  await searchPlace(phone, 'HSR Layout');
  await phone.pressButton(/^Compare/);

  await phone.pressButton('Koramangala: Not enough listings, 1 listing · ₹32,000');

  await expect(getPin(phone, '₹32k')).toBeInViewport();
});
