const { test, expect } = require('./support/fixtures');
const { getPin, openListing, searchPlace } = require('./support/map');

test('a new user signs in, gives a name, and returns to the favourite that asked for it', async ({ phone, api }) => {
  await (await api.createUser('Owner')).publishListing();
  await searchPlace(phone, 'HSR Layout');
  await openListing(phone, '₹20k');

  await phone.pressButton('Add to favourites');
  await phone.submitSignIn(' New.Renter@Example.com ');
  await phone.getInput('Your name').fill('Renter');
  await phone.getInput('Mobile number (optional)').fill('098450 12345');
  await phone.pressButton('Continue');

  await expect(phone.getText('Cost to move in')).toBeVisible();
  await expect(phone.getButton('Remove from favourites')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Profile');
  await expect(phone.getText('+91 98450 12345')).toBeVisible();
});

test('signed out, "Post your property" leads through sign-in to the editor', async ({ phone, api }) => {
  const owner = await api.createUser('Owner');
  await phone.openTab('Profile');

  await phone.pressButton('Post your property');
  await phone.submitSignIn(owner.email);

  await expect(phone.getText(/Step 1 of 5/)).toBeVisible();
});

test('sign-in links to the terms', async ({ phone }) => {
  await phone.openTab('Profile');
  await phone.pressButton('Sign in');

  const popup = phone.page.context().waitForEvent('page');
  await phone.getControl('link', 'Terms of use').click();

  await expect((await popup).getByRole('heading', { level: 1 })).toContainText('Terms');
});

test('a notification setting changed offline reaches the server after a restart', async ({ phone, api }) => {
  const renter = await api.createUser('Renter');
  await phone.signIn(renter);
  await phone.setOffline(true);
  await phone.pressButton('Notification settings');
  await phone.getControl('switch', 'Messages').click();
  await expect(phone.getText('Waiting for network')).toBeVisible();

  await phone.launch();
  await phone.setOffline(false);

  await expect.poll(async () => (await renter.callApi('GET', '/me')).notificationSettings.messages).toBe(false);
});

test("signing in as someone else shows none of the previous account's data", async ({ phone, api }) => {
  const listing = await (await api.createUser('Owner')).publishListing();
  const firstUser = await api.createUser('First');
  await firstUser.callApi('PUT', `/favourites/${listing.id}`);
  await firstUser.sendEnquiry(listing, 'A private question');
  await phone.signIn(firstUser);
  await phone.openTab('Saved');
  await expect(phone.getButton(/^2 BHK flat in HSR Layout/)).toBeVisible();
  await phone.openTab('Inbox');
  await expect(phone.getText(/A private question/)).toBeVisible();

  await phone.openTab('Profile');
  await phone.pressButton('Sign out');
  await phone.pressButton('Yes, sign out');
  await expect(phone.getControl('tab', 'Map')).toHaveAttribute('aria-selected', 'true');
  await phone.signIn(await api.createUser('Second'));

  await phone.openTab('Saved');
  await expect(phone.getText('No favourites yet')).toBeVisible();
  await phone.openTab('Inbox');
  await expect(phone.page.getByText('A private question')).toHaveCount(0);
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('A private question');
});

test('acceptance 12: deletion signs out, removes the listings and refuses sign-in', async ({ phone, api }) => {
  const owner = await api.createUser('Owner');
  await owner.publishListing();
  await searchPlace(phone, 'HSR Layout');
  await expect(getPin(phone, '₹20k')).toBeVisible();
  await phone.signIn(owner);

  await phone.pressButton('Delete my account');
  await expect(phone.getButton('Delete for good')).toBeDisabled();
  await phone.getInput('Type DELETE to confirm').fill('delete');
  await phone.pressButton('Delete for good');

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await searchPlace(phone, 'HSR Layout');
  await expect(phone.getText('No rentals in this area yet')).toBeVisible();
  await phone.openTab('Profile');
  await phone.pressButton('Sign in');
  await phone.submitSignIn(owner.email);
  await expect(phone.page.getByRole('alert')).toContainText('deleted');
});
