const { choosePhotos, fillBasics, searchLocality } = require('./support/editor');
const { test, expect } = require('./support/fixtures');
const { getPin, searchPlace } = require('./support/map');

const DAY_MS = 86400000;

const getCard = (phone) => phone.getControl('group', '2 BHK flat in HSR Layout');
const addDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS);

async function openRenterMap(phone) {
  await phone.launch();
  await searchPlace(phone, 'HSR Layout');
}

test('acceptance 2: a draft saved after two steps appears under Draft', async ({ phone, api }) => {
  await phone.signInAsOwner(await api.createUser('Meera'));

  await phone.pressButton('New listing');
  await fillBasics(phone);
  await phone.pressButton('Next');
  await searchLocality(phone, 'HSR Layout');
  await phone.pressButton('Save draft');

  await expect(phone.getControl('tab', 'Draft 1')).toHaveAttribute('aria-selected', 'true');
  await expect(getCard(phone).getByText('Draft', { exact: true })).toBeVisible();
});

test("acceptance 3: a deposit over 12 months' rent blocks publishing", async ({ phone, api }) => {
  const owner = await api.createUser('Meera');
  const draft = await owner.saveDraft({ rent: null, deposit: null });
  await phone.signInAsOwner(owner);
  await phone.openTab('Draft');
  await phone.pressButton('Edit');
  await phone.openTab('Price');
  await phone.getInput('Monthly rent').fill('20000');
  await phone.getInput('Deposit').fill('300000');
  await phone.openTab('Contact');

  await phone.pressButton('Publish');

  await expect(phone.getText("Deposit can be at most 12 months' rent")).toBeVisible();
  expect((await owner.callApi('GET', `/listings/${draft.id}`)).status).toBe('draft');
});

test('acceptance 4: a flat published in the editor is a ₹20k pin for another account', async ({
  phone,
  secondPhone,
  api,
}) => {
  await phone.signInAsOwner(await api.createUser('Meera'));
  await phone.pressButton('New listing');
  await fillBasics(phone);
  await phone.pressButton('Next');
  await searchLocality(phone, 'HSR Layout');
  await phone.pressButton('Next');
  await phone.getInput('Monthly rent').fill('20k');
  await phone.getInput('Deposit').fill('₹40,000/-');
  await phone.pressButton('Next');
  await choosePhotos(phone);
  await expect(phone.getText('Cover')).toBeVisible();
  await phone.pressButton('Next');
  await phone.getInput('Mobile number').fill('098450 12345');
  await phone.pressButton('Publish');
  await expect(phone.getText('Your listing is live')).toBeVisible();

  await secondPhone.signIn(await api.createUser('Arjun'));
  await openRenterMap(secondPhone);

  await expect(getPin(secondPhone, '₹20k')).toBeVisible();
});

test('acceptance 6: Pause hides a listing, and Resume keeps its remaining days', async ({
  phone,
  secondPhone,
  api,
}) => {
  const owner = await api.createUser('Meera');
  await api.setListingExpiry(await owner.publishListing(), addDays(11.5));
  await phone.signInAsOwner(owner);
  await expect(phone.getText('12 days left')).toBeVisible();

  await phone.pressButton('Pause');
  await phone.openTab('Paused 1');
  await openRenterMap(secondPhone);
  await expect(secondPhone.getText('No rentals in this area yet')).toBeVisible();

  await api.callApi('POST', '/dev/clock?advance=72h');
  await phone.pressButton('Resume');
  await phone.openTab('Active 1');
  await expect(phone.getText('12 days left')).toBeVisible();
  await openRenterMap(secondPhone);
  await expect(getPin(secondPhone, '₹20k')).toBeVisible();
});

test('acceptance 10: the expiry job moves a listing to Expired, and Renew gives it 30 days', async ({ phone, api }) => {
  const owner = await api.createUser('Meera');
  const listing = await owner.publishListing();
  await api.setListingExpiry(listing, addDays(-1));
  await api.runJob('expire-listings');
  await phone.signInAsOwner(owner);

  await phone.openTab('Expired 1');
  await phone.pressButton('Renew');
  await phone.openTab('Active 1');

  await expect(phone.getText('30 days left')).toBeVisible();
  const { expiresAt } = await owner.callApi('GET', `/listings/${listing.id}`);
  expect((new Date(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30);
});

test('an offline draft and its photo survive a restart, and sync on reconnecting', async ({ phone, api }) => {
  const owner = await api.createUser('Meera');
  await phone.signInAsOwner(owner);
  await phone.setOffline(true);
  await phone.pressButton('New listing');
  await fillBasics(phone);
  await phone.pressButton('Next');
  await phone.pressButton('Paste coordinates');
  await phone.getInput('Coordinates or maps link').fill('12.9116° N, 77.6389° E');
  await phone.pressButton('Place the pin');
  await phone.openTab('Photos');
  await choosePhotos(phone);
  await expect(phone.getText('Cover')).toBeVisible();

  await phone.launch();
  await phone.openTab('Draft 1');
  await expect(phone.getText('Waiting for network')).toBeVisible();
  await phone.setOffline(false);

  await expect(getCard(phone)).toBeVisible();
  const { listings } = await owner.callApi('GET', '/me/listings?status=draft');
  expect(listings.map(({ listing }) => listing.photos.length)).toEqual([1]);
});

test('a Pause made offline shows as waiting, and is sent on reconnecting', async ({ phone, api }) => {
  const owner = await api.createUser('Meera');
  const listing = await owner.publishListing();
  await phone.signInAsOwner(owner);
  await expect(getCard(phone)).toBeVisible();
  await phone.setOffline(true);

  await phone.pressButton('Pause');
  await expect(phone.getText('Waiting for network')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getControl('tab', 'Paused 1')).toBeVisible();
  expect((await owner.callApi('GET', `/listings/${listing.id}`)).status).toBe('paused');
});
