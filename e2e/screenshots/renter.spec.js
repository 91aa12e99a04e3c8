const { randomUUID } = require('node:crypto');

const { searchPlace } = require('../support/map');
const {
  test,
  expect,
  failRequests,
  stallRequests,
  LONGEST_NAME,
  SEEDED_RENTER,
} = require('../support/screenshotFixtures');

const LISTING_PATH = /^\/listings\/[\da-f-]{36}$/;
const JAIPUR = { lat: 26.9124, lng: 75.7873 };

async function openFavourites(phone, user) {
  await phone.signIn(user);
  await phone.openTab('Saved');
}

async function openFirstFavourite(phone) {
  await phone
    .getButton(/ in .*, ₹/)
    .first()
    .click();
  await expect(phone.getText('Cost to move in')).toBeVisible();
}

async function createRenterWithFavourite(api, fields) {
  const listing = await (await api.createUser(LONGEST_NAME)).publishListing({ ...JAIPUR, ...fields });
  const renter = await api.createUser('Renter');
  await renter.callApi('PUT', `/favourites/${listing.id}`);
  return renter;
}

test('saved and listing detail', async ({ phone, capture }) => {
  await phone.openTab('Saved');
  await capture('saved-signed-out');
  await openFavourites(phone, SEEDED_RENTER);
  await expect(phone.getText('No longer available').first()).toBeAttached();
  await capture('favourites');
  await phone
    .getText('No longer available')
    .first()
    .evaluate((badge) => badge.scrollIntoView({ block: 'center' }));
  await capture('favourites-unavailable');

  await openFirstFavourite(phone);
  await capture('detail');
  await phone.pressButton(/^Open photo 1 of/);
  await capture('detail-photo');
  await phone.pressButton('Close');
  await phone.getText('About this home').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('detail-about');
  await phone.getButton('Report this listing').scrollIntoViewIfNeeded();
  await capture('detail-location');
  await phone.pressButton('Report this listing');
  await phone.getControl('radio', 'Already rented').click();
  await capture('detail-report');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.getControl('tab', 'Saved searches').click();
  await capture('saved-searches');
  await phone.setOffline(true);
  await phone.page.getByRole('switch').first().click();
  await capture('saved-searches-offline');
  await phone
    .getButton(/^Delete /)
    .first()
    .click();
  await capture('saved-searches-delete');
});

test('the longest content', async ({ phone, api, capture }) => {
  const renter = await createRenterWithFavourite(api, {
    type: 'villa',
    bedrooms: 10,
    furnishing: 'unfurnished',
    facing: 'SW',
    parking: 'two_wheeler',
    rent: 1000000,
    deposit: 12000000,
    maintenance: 100000,
    availableFrom: '2099-12-28',
    areaSquareFeet: 100000,
    bachelorsAllowed: true,
    petsAllowed: true,
  });
  await renter.callApi('PUT', `/searches/${randomUUID()}`, {
    name: LONGEST_NAME,
    bbox: [12, 77, 13, 78],
    filters: { minRent: 125000, maxRent: 999000, types: ['flat', 'house', 'villa'], facing: 'SW', petsAllowed: true },
    alertsOn: true,
  });
  await openFavourites(phone, renter);
  await capture('favourites-longest');
  await openFirstFavourite(phone);
  await capture('detail-longest');
  await phone.getText('About this home').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('detail-longest-about');
  await phone.pressButton('Back');
  await phone.getControl('tab', 'Saved searches').click();
  await capture('saved-searches-longest');
});

test('a PG with no Call button', async ({ phone, api, capture }) => {
  const fields = {
    type: 'pg',
    occupantGender: 'women',
    sharingCount: 2,
    mealsIncluded: true,
    rent: 9500,
    deposit: 9500,
  };
  await openFavourites(phone, await createRenterWithFavourite(api, { ...fields, showPhone: false }));
  await openFirstFavourite(phone);
  await capture('detail-pg');
  await phone.setOffline(true);
  await capture('detail-offline');
});

test('listing detail without data', async ({ phone, api, capture }) => {
  const renter = await createRenterWithFavourite(api);
  const { favourites } = await renter.callApi('GET', '/favourites');
  const json = { favourites: favourites.map(({ details, ...favourite }) => favourite) };
  await phone.page.route('**/favourites', (route) => route.fulfill({ json }));
  await openFavourites(phone, renter);

  await failRequests(phone, LISTING_PATH);
  await phone.pressButton(/ in .*, ₹/);
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('detail-error');

  await phone.page.route('**/listings/*', (route) => route.fulfill({ status: 404, json: {} }));
  await phone.pressButton('Retry');
  await expect(phone.getButton('Keep looking')).toBeVisible();
  await capture('detail-gone');

  await phone.pressButton('Keep looking');
  await stallRequests(phone, LISTING_PATH);
  await phone.pressButton(/ in .*, ₹/);
  await capture('detail-loading');
});

test('saved without data', async ({ phone, api, capture }) => {
  await failRequests(phone, '/favourites');
  await openFavourites(phone, await api.createUser('Renter'));
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('favourites-error');

  await phone.page.unrouteAll();
  await phone.pressButton('Retry');
  await expect(phone.getText('No favourites yet')).toBeVisible();
  await capture('favourites-empty');
  await phone.getControl('tab', 'Saved searches').click();
  await capture('saved-searches-empty');
});

test('compare', async ({ phone, capture }) => {
  async function chooseType(name) {
    await phone.pressButton(/^Property type:/);
    await phone.getControl('radio', name).click();
  }

  await searchPlace(phone, 'HSR Layout');
  await phone.pressButton(/^Compare/);
  await expect(phone.getText('Median asking rent')).toBeVisible();
  await capture('compare');
  await phone.pressButton(/^Bedrooms:/);
  await capture('compare-menu');
  await phone.getControl('radio', '4+ BHK').click();
  await expect(phone.getText(/^4\+ BHK flats/)).toBeVisible();
  await capture('compare-few-listings');

  await failRequests(phone, '/compare');
  await chooseType('House');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('compare-error');
  await stallRequests(phone, '/compare');
  await chooseType('Villa');
  await capture('compare-loading');
  await phone.setOffline(true);
  await chooseType('PG');
  await capture('compare-offline');
});
