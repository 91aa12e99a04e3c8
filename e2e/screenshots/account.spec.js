const {
  test,
  expect,
  failRequests,
  stallRequests,
  LONGEST_NAME,
  SEEDED_RENTER,
} = require('../support/screenshotFixtures');

test('sign-in', async ({ phone, api, capture }, testInfo) => {
  const email = `new-${testInfo.project.name}@example.com`;
  await phone.openTab('Profile');
  await capture('profile-signed-out');
  await phone.pressButton('Sign in');
  await capture('sign-in-email');

  await phone.getInput('E-mail address').fill('name@example');
  await phone.pressButton('Send code');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture('sign-in-email-error');

  await phone.getInput('E-mail address').fill(email);
  await phone.pressButton('Send code');
  await phone.getInput('6-digit code').fill('0123');
  await capture('sign-in-code');

  const code = await api.readCode(email);
  await phone.getInput('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture('sign-in-code-error');

  await phone.getInput('6-digit code').fill(code);
  await phone.getInput('Mobile number (optional)').fill('12345');
  await capture('sign-in-name');
  await phone.pressButton('Continue');
  await expect(phone.page.getByRole('alert')).toHaveCount(2);
  await capture('sign-in-name-error');
});

test('sign-in while loading and offline', async ({ phone, capture }) => {
  await phone.openTab('Profile');
  await phone.pressButton('Post your property');
  await phone.setOffline(true);
  await capture('sign-in-offline');

  await phone.setOffline(false);
  await stallRequests(phone, '/auth/request-code');
  await phone.getInput('E-mail address').fill('name@example.com');
  await phone.pressButton('Send code');
  await capture('sign-in-loading');
});

test('profile', async ({ phone, capture }) => {
  await phone.signIn(SEEDED_RENTER);
  await capture('profile');

  for (const [row, name] of [
    ['Name and phone', 'profile-edit'],
    ['Notification settings', 'notification-settings'],
    ['About Thikana', 'about'],
    ['Delete my account', 'delete-account'],
  ]) {
    await phone.pressButton(row);
    await capture(name);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Sign out');
  await capture('profile-sign-out');
});

test('profile with the longest name, failing and offline', async ({ phone, api, capture }) => {
  await phone.signIn(await api.createUser(LONGEST_NAME));
  await capture('profile-longest');

  await failRequests(phone, '/me');
  await phone.pressButton('Name and phone');
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture('profile-edit-error');
  await phone.getInput('Your name').fill('Another Name');
  await phone.pressButton('Back');
  await capture('profile-edit-discard');
  await phone.pressButton('Discard changes');

  await phone.setOffline(true);
  await phone.pressButton('Notification settings');
  await phone.getControl('switch', 'Messages').click();
  await capture('notification-settings-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Delete my account');
  await capture('delete-account-offline');
});
