const { HSR_LAYOUT } = require('./support/api');
const { test, expect } = require('./support/fixtures');
const { dragMap, getMap, getPin, getPreviewCard, openListing, searchPlace } = require('./support/map');

// Each is about 550 m from the centre of HSR Layout, where pins at the locality's zoom stand apart.
const TO_THE_NORTH = { lat: HSR_LAYOUT.lat + 0.005 };
const TO_THE_SOUTH = { lat: HSR_LAYOUT.lat - 0.005 };

async function publishListings(api, ...fieldSets) {
  const owner = await api.createUser('Owner');
  for (const fields of fieldSets) await owner.publishListing(fields);
}

async function applyFilters(phone, expectedCountText) {
  await phone.pressButton(`Apply · ${expectedCountText}`);
}

const getListCards = (phone) => phone.getButton(/ in .+, ₹[\d,]+$/);

test('acceptance 1: a new install shows India with no pins', async ({ phone }) => {
  const indiaTile = getMap(phone).locator('img[src$="/tiles/4/11/7"]');

  await expect(phone.getText('No rentals in this area yet')).toBeVisible();
  await expect(indiaTile).toBeInViewport();
  await expect(getMap(phone).getByRole('button')).toHaveCount(0);
  await expect(phone.getText('© OpenStreetMap contributors')).toBeVisible();
});

test('acceptance 4: panning to a published flat shows its pin', async ({ phone, api }) => {
  await publishListings(api, { lng: HSR_LAYOUT.lng + 0.012 });
  await phone.signIn(await api.createUser('Renter'));
  await phone.openTab('Map');
  await searchPlace(phone, 'HSR Layout');
  await expect(phone.getButton('Zoom out')).toBeVisible();

  await dragMap(phone, { x: -250, y: 0 });

  await expect(getPin(phone, '₹20k')).toHaveText('₹20k');
});

test('acceptance 5: a lower budget hides the listing from the map and the list', async ({ phone, api }) => {
  await publishListings(api, { rent: 20000 }, { rent: 12000, ...TO_THE_NORTH });
  await searchPlace(phone, 'HSR Layout');
  await expect(getPin(phone, '₹20k')).toBeVisible();

  await phone.pressButton('Filters');
  await phone.getInput('Minimum').fill('10,000');
  await phone.getInput('Maximum').fill('15k');
  await applyFilters(phone, '1 home');

  await expect(getPin(phone, '₹12k')).toBeVisible();
  await expect(getPin(phone, '₹20k')).toHaveCount(0);
  await phone.pressButton('List · 1');
  await expect(getListCards(phone)).toHaveText([/₹12,000/]);
});

test("a student finds a women's twin-sharing PG with meals under ₹10,000", async ({ phone, api }) => {
  const match = {
    type: 'pg',
    occupantGender: 'women',
    sharingCount: 2,
    mealsIncluded: true,
    deposit: 9000,
    rent: 9500,
  };
  await publishListings(
    api,
    match,
    { ...match, rent: 9100, occupantGender: 'men' },
    { ...match, rent: 9200, sharingCount: 3 },
    { ...match, rent: 9300, mealsIncluded: false },
    { ...match, rent: 10500 },
  );
  await searchPlace(phone, 'hsr');

  await phone.pressButton('Filters');
  await phone.getInput('Maximum').fill('10000');
  await phone.getControl('checkbox', 'PG').click();
  await phone.getControl('radio', 'Women').click();
  await phone.getControl('checkbox', 'Twin sharing').click();
  await phone.getControl('checkbox', 'Meals included').click();
  await applyFilters(phone, '1 home');

  await expect(getPin(phone, '₹9.5k')).toBeVisible();
});

test('a bachelor with a dog sees only homes that allow both', async ({ phone, api }) => {
  await publishListings(
    api,
    { rent: 21000, bachelorsAllowed: true, petsAllowed: true },
    { rent: 22000, bachelorsAllowed: true },
    { rent: 23000, petsAllowed: true },
  );
  await searchPlace(phone, 'hsr');

  await phone.pressButton('Bachelors and pets');
  await phone.getControl('checkbox', 'Bachelors allowed').click();
  await phone.getControl('checkbox', 'Pets allowed').click();
  await applyFilters(phone, '1 home');

  await expect(getPin(phone, '₹21k')).toBeVisible();
});

test('a touch drags the budget slider', async ({ phone }) => {
  await phone.pressButton('Filters');
  await expect(phone.getControl('slider', 'Maximum rent')).toBeVisible();
  const track = await phone.page.getByTestId('budget-track').boundingBox();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', { x: track.x + track.width - 14, y: track.y + 22 });
  await touch('touchMove', { x: track.x + track.width / 2, y: track.y + 40 });
  await touch('touchEnd');

  await expect(phone.getInput('Maximum')).toHaveValue('25,000');
});

test('homes at one address open as cards that swipe', async ({ phone, api }) => {
  await publishListings(api, { rent: 18000 }, { rent: 18000 });
  await searchPlace(phone, 'hsr');

  await phone.pressButton('2 homes');
  await expect(getPreviewCard(phone)).toContainText('1 of 2');
  await getPreviewCard(phone).hover();
  await phone.page.mouse.wheel(390, 0);

  await expect(getPreviewCard(phone)).toContainText('2 of 2');
});

test('coming back from a listing keeps its card, and marks its pin as viewed', async ({ phone, api }) => {
  await publishListings(api, {});
  await searchPlace(phone, 'hsr');

  await openListing(phone, '₹20k');
  await expect(phone.getButton('Navigate')).toBeVisible();
  await phone.pressButton('Back');

  await expect(getPreviewCard(phone)).toBeVisible();
  await expect(getPin(phone, '₹20k')).toHaveAccessibleName(/viewed$/);
});

test('coming back to the list keeps its scroll position', async ({ phone, api }) => {
  await publishListings(api, ...[21000, 22000, 23000, 24000, 25000, 26000].map((rent) => ({ rent })));
  await searchPlace(phone, 'hsr');
  await phone.pressButton('List · 6');
  await getListCards(phone).last().waitFor();
  await getListCards(phone).nth(4).scrollIntoViewIfNeeded();
  await expect(getListCards(phone).first()).not.toBeInViewport();

  await phone.pressButton('Show map');
  await phone.pressButton('List · 6');

  await expect(getListCards(phone).nth(4)).toBeInViewport();
});

test('the list sorts by distance from a workplace found by search', async ({ phone, api }) => {
  await publishListings(api, { rent: 21000, ...TO_THE_NORTH }, { rent: 22000, ...TO_THE_SOUTH });
  await searchPlace(phone, 'hsr');
  await phone.pressButton('List · 2');

  await phone.getControl('tab', 'Nearest').click();
  await phone.getInput('Search for a place').fill('Indiranagar');
  await phone.pressButton('Indiranagar, Bengaluru');
  await phone.pressButton('Set as my workplace');

  await expect(getListCards(phone)).toHaveText([/₹21,000.*6\.9 km from work/, /₹22,000.*8 km from work/]);
});

test('a long press sets the college', async ({ phone, api }) => {
  await publishListings(api, TO_THE_NORTH);
  await searchPlace(phone, 'hsr');

  await getMap(phone).click({ button: 'right' });
  await phone.pressButton('Set as my college');
  await getPin(phone, '₹20k').click();

  await expect(phone.getButton('Your college: Pinned spot')).toBeVisible();
  await expect(getPreviewCard(phone)).toContainText('550 m from college');
});

test('the area, filters and results survive a restart with no network', async ({ phone, api }) => {
  await publishListings(api, {}, { bedrooms: 3, rent: 30000, ...TO_THE_NORTH });
  await searchPlace(phone, 'hsr');
  await phone.pressButton('Bedrooms');
  await phone.getControl('checkbox', '2 BHK').click();
  await applyFilters(phone, '1 home');
  await expect(phone.getButton('List · 1')).toBeVisible();

  await phone.setOffline(true);
  await phone.launch();

  await expect(getPin(phone, '₹20k')).toBeInViewport();
  await expect(phone.getButton('Bedrooms: 2 BHK')).toBeVisible();
  await expect(phone.getButton('Search places, showing HSR Layout, Bengaluru')).toBeVisible();
});

test('saving a search asks for sign-in and then completes', async ({ phone, api }) => {
  const renter = await api.createUser('Renter');
  await searchPlace(phone, 'hsr');

  await phone.pressButton('Save this search');
  await phone.submitSignIn(renter.email);
  await phone.pressButton('Save search');

  await expect(phone.getText(/^Search saved/)).toBeVisible();
  const { searches } = await renter.callApi('GET', '/searches');
  expect(searches).toMatchObject([{ name: 'Homes in HSR Layout', alertsOn: true }]);
});
