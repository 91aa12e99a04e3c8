const { test, expect } = require('./support/fixtures');
const { searchPlace } = require('./support/map');
const { createEnquiry, openThread, sendMessage } = require('./support/messages');
const { getNotification } = require('./support/notifications');

test('acceptance 8: a matching listing sends one notification for a saved search', async ({ phone, api }) => {
  const [owner, renter] = await Promise.all([api.createUser('Test Owner'), api.createUser('Test Renter')]);
  await phone.signIn(renter);
  await phone.openTab('Map');
  await searchPlace(phone, 'HSR Layout');
  await phone.pressButton('Save this search');
  await phone.pressButton('Save search');
  await expect(phone.getText(/^Search saved/)).toBeVisible();

  await owner.publishListing();

  await getNotification(phone, '1 new home').click();
  await expect(phone.getButton('Navigate')).toBeVisible();
  await api.runJob('send-alerts');
  await api.runJob('deliver-notifications');
  expect(await api.listPushes(renter)).toHaveLength(1);
  await expect(getNotification(phone, '1 new home')).toBeHidden();
});

test('a reply that arrived while offline is notified on reconnection, and opens its thread', async ({ phone, api }) => {
  const { owner, renter, conversation } = await createEnquiry(api);
  await phone.signIn(renter);
  await openThread(phone, 'Test Owner');
  await sendMessage(phone, 'Please let me know');
  await phone.pressButton('Back');
  await phone.setOffline(true);
  await owner.sendMessage(conversation, 'Yes, it is');
  await expect.poll(() => api.listPushes(renter)).toHaveLength(1);

  await phone.setOffline(false);
  await getNotification(phone, 'Test Owner').click();

  await expect(phone.getControl('heading', 'Test Owner')).toBeVisible();
  await expect(phone.getText('Yes, it is')).toBeVisible();
});
