const { randomUUID } = require('node:crypto');

const { getMap, getPin, getPreviewCard, searchPlace } = require('../support/map');
const { test, expect, failRequests, stallRequests, SEEDED_RENTER } = require('../support/screenshotFixtures');

const MAX_SAVED_SEARCHES = 20;

async function waitForResult(phone) {
  await expect(phone.getButton(/^Search places/)).toHaveAttribute('aria-busy', 'false');
}

async function showPlace(phone, text) {
  await searchPlace(phone, text);
  await waitForResult(phone);
}

/** Presses the rent pin that is `rank`-th nearest to the middle of the screen. */
async function pressPin(phone, rank) {
  await expect(phone.getButton(/^₹/).first()).toBeVisible();
  await phone.getButton(/^₹/).evaluateAll((pins, index) => {
    const measureOffset = (pin) => {
      const { x, y } = pin.getBoundingClientRect();
      return Math.hypot(x - innerWidth / 2, y - innerHeight / 2);
    };
    pins.sort((first, second) => measureOffset(first) - measureOffset(second))[index % pins.length].click();
  }, rank);
}

test('map', async ({ phone, capture }) => {
  await waitForResult(phone);
  await capture('map-india');
  await phone.pressButton('Bengaluru');
  await expect(phone.getButton('Compare')).toBeVisible();
  await waitForResult(phone);
  await capture('map-city');
  await phone.pressButton(/^List/);
  await capture('list-newest-200');
  await phone.pressButton('Show map');

  await phone.signIn(SEEDED_RENTER);
  await phone.openTab('Map');
  await showPlace(phone, 'HSR Layout');
  await capture('map-locality');

  await phone.page.mouse.click(290, 300, { button: 'right' });
  await capture('map-workplace-sheet');
  await phone.pressButton('Set as my workplace');
  await pressPin(phone, 1);
  await getPreviewCard(phone).click();
  await phone.pressButton('Back');
  await pressPin(phone, 0);
  await capture('map-preview');
  await getMap(phone).dispatchEvent('click');
  await phone.pressButton(/^List/);
  await capture('list');
});

test('place search', async ({ phone, capture }) => {
  await showPlace(phone, 'Koramangala');
  await phone.pressButton(/^Search places/);
  await capture('search-suggestions');
  await phone.getInput('Search for a place').fill('man');
  await expect(phone.getButton(/, Bengaluru$/).first()).toBeVisible();
  await capture('search-results');
  await phone.getInput('Search for a place').fill('zzqqxx');
  await expect(phone.getText("Couldn't find that place")).toBeVisible();
  await capture('search-miss');

  await failRequests(phone, '/places');
  await phone.getInput('Search for a place').fill('agara');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('search-error');
  await phone.pressButton('Clear search');
  await phone.pressButton('Add your workplace or college');
  await capture('search-workplace');
  await phone.setOffline(true);
  await phone.getInput('Search for a place').fill('ecospace');
  await capture('search-offline');
});

test('filters', async ({ phone, capture }) => {
  await showPlace(phone, 'Bengaluru');
  await phone.pressButton('Filters');
  await phone.getInput('Minimum').fill('18k');
  await phone.getInput('Maximum').fill('35,000');
  await phone.getControl('checkbox', 'Flat').click();
  await phone.getControl('checkbox', '2 BHK').click();
  await phone.getText('Monthly budget').scrollIntoViewIfNeeded();
  await capture('filters');
  await phone.pressButton(/^Apply/);
  await showPlace(phone, 'HSR Layout');
  await capture('map-filtered');

  await phone.pressButton(/^Budget/);
  await capture('filters-quick-budget');
  await phone.getInput('Minimum').fill('18-20k');
  await phone.getInput('Maximum').fill('11L');
  await capture('filters-budget-error');
  await phone.pressButton('Close');
  await phone.pressButton(/^Type/);
  await capture('filters-quick-type');
  await phone.pressButton('Close');

  await phone.pressButton(/^Filters/);
  await phone.getControl('checkbox', 'PG').click();
  await phone.getControl('radio', 'Women').click();
  await phone.getControl('checkbox', 'Semi').click();
  await capture('filters-pg');
  await phone.getControl('radio', 'North-west').click();
  await phone.getControl('radio', '2,000+').click();
  await capture('filters-end');
  await phone.getInput('Minimum').fill('34,999');
  await phone.pressButton(/^Apply/);
  await expect(phone.getButton('Clear filters')).toBeVisible();
  await capture('map-no-match');
  await phone.pressButton('List');
  await capture('list-no-match');

  await phone.setOffline(true);
  await phone.pressButton(/^Filters/);
  await phone.pressButton('Reset');
  await phone.getControl('checkbox', 'Villa').click();
  await capture('filters-offline');
});

test('map while empty, offline, failing, loading and denied', async ({ phone, capture }) => {
  await showPlace(phone, 'Mysuru');
  await capture('map-empty');

  await showPlace(phone, 'Indiranagar Bengaluru');
  await phone.setOffline(true);
  await capture('map-offline');
  await phone.pressButton(/^List/);
  await capture('list-offline');
  await phone.pressButton('Show map');

  await failRequests(phone, '/listings');
  await phone.setOffline(false);
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('map-error');

  await stallRequests(phone, '/listings');
  await phone.page.evaluate(() => localStorage.removeItem('map'));
  await phone.launch();
  await capture('map-loading');
  await phone.pressButton('List');
  await capture('list-loading');

  await phone.pressButton('Show map');
  await phone.page.context().grantPermissions([]);
  await phone.pressButton('Show my location');
  await capture('map-location-denied');
});

test('the longest content, and saving a search', async ({ phone, api, capture }) => {
  const user = await api.createUser('Owner');
  await phone.signIn(user);
  const { places } = await api.callApi('GET', '/places?query=Thiruvananthapuram');
  const { lat, lng } = places[0];
  await user.publishListing({
    lat,
    lng,
    type: 'villa',
    bedrooms: 10,
    rent: 1000000,
    deposit: 12000000,
    availableFrom: '2030-09-28',
  });
  await phone.openTab('Map');
  await showPlace(phone, 'Thiruvananthapuram');
  await getPin(phone, '₹10L').click();
  await capture('map-longest');

  await phone.pressButton('Save this search');
  await capture('save-search');
  for (let index = 0; index < MAX_SAVED_SEARCHES; index++) {
    await user.callApi('PUT', `/searches/${randomUUID()}`, {
      name: 'Search',
      bbox: [12, 77, 13, 78],
      filters: {},
      alertsOn: false,
    });
  }
  await phone.pressButton('Save search');
  await expect(phone.getButton('Manage')).toBeVisible();
  await capture('save-search-limit');

  await phone.page.evaluate(() => localStorage.setItem('preview/notificationPermission', 'denied'));
  await phone.launch();
  await phone.pressButton('Save this search');
  await expect(phone.getText('Notifications off in settings')).toBeVisible();
  await capture('save-search-notifications-off');
});
