const { chooseOption, choosePhotos, fillBasics, searchLocality } = require('../support/editor');
const {
  test,
  expect,
  failRequests,
  stallRequests,
  LONGEST_NAME,
  SEEDED_OWNER,
} = require('../support/screenshotFixtures');

const STATS_PATH = /\/stats$/;

const scrollToChart = (phone) => phone.getControl('img', /^Views per /).scrollIntoViewIfNeeded();

/** Seeded photos, as files for the picker. */
async function downloadPhotos(api, server, photoCount) {
  const { listings } = await api.callApi('GET', '/listings?bbox=12.89,77.62,12.93,77.66');
  return Promise.all(
    listings.slice(0, photoCount).map(async ({ coverPhotoUrl }, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(server.url + coverPhotoUrl)).arrayBuffer()),
    })),
  );
}

/** Statistics for 400 days. The seed has only weeks of them. */
function buildLongHistory() {
  const counters = { views: 123456, saves: 4321, contactAttempts: 1234, leads: 321 };
  const daily = Array.from({ length: 400 }, (_, age) => [
    new Date(Date.now() - age * 86400000).toISOString().slice(0, 10),
    { views: 300 + Math.round(200 * Math.sin(age / 30)), saves: 0, contacts: 0, leads: 0 },
  ]);
  return { ...counters, last7Days: counters, last30Days: counters, daily: Object.fromEntries(daily) };
}

test('My Listings and statistics', async ({ phone, capture }) => {
  await phone.signInAsOwner(SEEDED_OWNER);
  await expect(phone.getButton('Pause').first()).toBeVisible();
  await capture('my-listings');
  await phone.getButton('More actions').first().click();
  await capture('my-listings-more');
  await phone.pressButton('Close');
  await phone.getButton('Delete').first().click();
  await capture('my-listings-delete');
  await phone.pressButton('Cancel');

  await phone.getButton('Statistics').first().click();
  await expect(phone.getText('Views per day')).toBeVisible();
  await capture('statistics');
  await chooseOption(phone, '30 days');
  await scrollToChart(phone);
  await capture('statistics-30-days');
  await phone.pressButton('Back');

  for (const tab of ['Paused', 'Draft', 'Expired']) {
    await phone.openTab(tab);
    await capture(`my-listings-${tab.toLowerCase()}`);
  }
});

test('My Listings while loading, failing, offline and empty', async ({ phone, api, capture }) => {
  await stallRequests(phone, '/me/listings');
  await phone.signInAsOwner(await api.createUser('New Owner'));
  await capture('my-listings-loading');
  await failRequests(phone, '/me/listings');
  await phone.launch();
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('my-listings-error');
  await phone.setOffline(true);
  await phone.launch();
  await expect(phone.getText('No connection')).toBeVisible();
  await capture('my-listings-offline');
  await phone.page.unrouteAll();
  await phone.setOffline(false);
  await expect(phone.getText('No active listings')).toBeVisible();
  await capture('my-listings-empty');
});

test('the longest listing, its statistics and its edits', async ({ phone, api, capture }) => {
  const owner = await api.createUser(LONGEST_NAME);
  const mysuru = { lat: 12.2958, lng: 76.6394 };
  await owner.publishListing({
    type: 'shared_room',
    occupantGender: 'women',
    rent: 1000000,
    buildingName: LONGEST_NAME,
    ...mysuru,
  });
  await phone.signInAsOwner(owner);
  await expect(phone.getButton('Pause')).toBeVisible();
  await capture('my-listings-longest');

  await stallRequests(phone, STATS_PATH);
  await phone.pressButton('Statistics');
  await capture('statistics-loading');
  await failRequests(phone, STATS_PATH);
  await phone.launch();
  await phone.pressButton('Statistics');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('statistics-error');
  await phone.page.unrouteAll();
  await phone.pressButton('Retry');
  await scrollToChart(phone);
  await capture('statistics-empty');
  await phone.pressButton('Back');
  await phone.page.route(STATS_PATH, (route) => route.fulfill({ json: buildLongHistory() }));
  await phone.pressButton('Statistics');
  await chooseOption(phone, 'All time');
  await scrollToChart(phone);
  await capture('statistics-longest');
  await phone.pressButton('Back');

  await phone.setOffline(true);
  await phone.pressButton('Pause');
  await phone.pressButton('Edit');
  await chooseOption(phone, 'Twin sharing');
  await capture('editor-shared-room');
  await phone.openTab('Price');
  await capture('editor-published');
  await phone.pressButton('Close editor');
  await capture('editor-discard');
  await phone.launch();
  await capture('my-listings-waiting');
});

test('posting a flat', async ({ phone, api, server, capture }) => {
  await phone.signInAsOwner(await api.createUser('New Owner'));
  await phone.pressButton('New listing');
  await fillBasics(phone);
  await capture('editor-basics');
  await phone.getInput('Description').fill('Bright corner flat on the third floor, near the park.');
  await capture('editor-basics-details');

  await phone.pressButton('Next');
  await capture('editor-location-empty');
  await searchLocality(phone, 'HSR Layout');
  await capture('editor-location');

  await phone.pressButton('Next');
  await phone.getInput('Monthly rent').fill('28k');
  await chooseOption(phone, '3 months');
  await expect(phone.getInput('Deposit')).toHaveValue('84,000');
  await capture('editor-price');

  await phone.pressButton('Next');
  await capture('editor-photos-empty');
  await choosePhotos(phone, await downloadPhotos(api, server, 4));
  await expect(phone.getText('Uploaded')).toHaveCount(4);
  await capture('editor-photos');

  await phone.pressButton('Next');
  await phone.getInput('Mobile number').fill('98450 12345');
  await capture('editor-contact');
  await phone.pressButton('Publish');
  await expect(phone.getText('Your listing is live')).toBeVisible();
  await capture('listing-published');

  // Leaves the seeded market as it was, for the other screenshots.
  await phone.pressButton('Go to My Listings');
  await phone.pressButton('Pause');
  await expect(phone.getControl('tab', 'Paused 1')).toBeVisible();
});

test('the editor with errors, denied and offline', async ({ phone, api, server, capture }) => {
  const photos = await downloadPhotos(api, server, 2);
  await phone.signInAsOwner(await api.createUser('New Owner'));
  await phone.pressButton('New listing');
  await phone.openTab('Location');
  await phone.pressButton('Search for the area');
  await capture('editor-place-search');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await phone.pressButton('Paste coordinates');
  await phone.getInput('Coordinates or maps link').fill('https://maps.app.goo.gl/AbC123');
  await phone.pressButton('Place the pin');
  await capture('editor-coordinates-error');
  await phone.pressButton('Close');

  await phone.openTab('Contact');
  await phone.pressButton('Publish');
  await expect(phone.getText('Choose the property type')).toBeVisible();
  await capture('editor-errors');

  await phone.openTab('Photos');
  await phone.page.evaluate(() => localStorage.setItem('preview/cameraPermission', 'denied'));
  await phone.pressButton('Take a photo');
  await capture('editor-camera-denied');
  await failRequests(phone, '/photos');
  await choosePhotos(phone, photos);
  await expect(phone.getText('Not uploaded')).toHaveCount(2);
  await stallRequests(phone, '/photos');
  await phone.getButton('Retry').first().click();
  await capture('editor-photos-error');

  await phone.setOffline(true);
  await capture('editor-photos-offline');
  await phone.openTab('Contact');
  await capture('editor-offline');
  await phone.pressButton('Save draft');
  await capture('my-listings-device-draft');
});
