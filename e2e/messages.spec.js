const { test, expect } = require('./support/fixtures');
const { openListing, searchPlace } = require('./support/map');
const { createEnquiry, getSendStates, getThreadRow, openThread, sendMessage } = require('./support/messages');

async function listMessageTexts(user, conversation) {
  const { messages } = await user.callApi('GET', `/conversations/${conversation.id}/messages`);
  return messages.map(({ text }) => text);
}

/** Publishes a listing, signs `phone` in as a renter, and opens the new thread from the listing's detail. */
async function openNewThread(phone, api) {
  const owner = await api.createUser('Test Owner');
  await owner.publishListing();
  await phone.signIn(await api.createUser('Test Renter'));
  await phone.openTab('Map');
  await searchPlace(phone, 'HSR Layout');
  await openListing(phone, '₹20k');
  await phone.pressButton('Message');
  return owner;
}

test('acceptance 7: a first message counts a view, a contact and a new lead', async ({ phone, secondPhone, api }) => {
  const owner = await openNewThread(phone, api);

  await sendMessage(phone, 'Is it available?');
  await expect(getSendStates(phone, 'Sent')).toBeVisible();

  await secondPhone.signInAsOwner(owner);
  for (const counter of ['Views: 1', 'Contacts: 1', 'Leads: 1']) {
    await expect(secondPhone.page.getByLabel(counter, { exact: true })).toBeVisible();
  }
  await secondPhone.openTab('Leads');
  await expect(getThreadRow(secondPhone, 'Test Renter')).toContainText('Is it available?');
  await expect(secondPhone.getButton('Status of Test Renter: New')).toBeVisible();
});

test('acceptance 9: a message sent offline shows pending, and sends after reconnecting', async ({ phone, api }) => {
  const { owner, renter, conversation } = await createEnquiry(api);
  await phone.signIn(renter);
  await openThread(phone, 'Test Owner');
  await expect(getSendStates(phone, 'Sent')).toHaveCount(1);

  await phone.setOffline(true);
  await sendMessage(phone, 'Can I visit on Sunday?');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.setOffline(false);
  await expect(getSendStates(phone, 'Sent')).toHaveCount(2);
  expect(await listMessageTexts(owner, conversation)).toEqual(['Is it available?', 'Can I visit on Sunday?']);
});

test('a pending message survives a restart', async ({ phone, api }) => {
  const { owner, renter, conversation } = await createEnquiry(api);
  await phone.signIn(renter);
  await openThread(phone, 'Test Owner');
  await phone.setOffline(true);
  await sendMessage(phone, 'Still there?');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.launch();
  await phone.setOffline(false);

  await expect.poll(() => listMessageTexts(owner, conversation)).toEqual(['Is it available?', 'Still there?']);
});

test('messages pass live between two phones', async ({ phone, secondPhone, api }) => {
  const { owner, renter } = await createEnquiry(api);
  await phone.signIn(renter);
  await secondPhone.signInAsOwner(owner);
  await openThread(secondPhone, 'Test Renter');

  await sendMessage(secondPhone, 'Yes, come at 5');
  await expect(phone.getControl('tab', 'Inbox, 1 unread')).toBeVisible();
  await openThread(phone, 'Test Owner');
  await sendMessage(phone, 'See you then');

  await expect(secondPhone.getText('See you then')).toBeVisible();
});

test('a response lost after the server stored a first message yields one message and one lead', async ({
  phone,
  api,
}) => {
  const owner = await openNewThread(phone, api);
  const isFirstMessage = (request) => request.method() === 'POST' && request.url().endsWith('/conversations');
  let isResponseLost = false;
  await phone.page.route('**/conversations', async (route) => {
    if (isResponseLost || !isFirstMessage(route.request())) return route.fallback();
    isResponseLost = true;
    await route.fetch();
    return route.abort();
  });
  const retryResponse = phone.page.waitForResponse((response) => isFirstMessage(response.request()));

  await phone.pressButton('Is it available?');
  await retryResponse;

  await expect(getSendStates(phone, 'Sent')).toHaveCount(1);
  await expect(phone.getText('Is it available?')).toHaveCount(1);
  const { leads } = await owner.callApi('GET', '/leads');
  expect(leads).toHaveLength(1);
  expect(await listMessageTexts(owner, { id: leads[0].conversationId })).toEqual(['Is it available?']);
});

test('a thread that was never opened is readable after a cold start with no network', async ({ phone, api }) => {
  const { owner, renter, conversation } = await createEnquiry(api);
  await owner.sendMessage(conversation, 'Yes, it is');
  await phone.signIn(renter);
  await phone.waitForStoredText('Is it available?');

  await phone.setOffline(true);
  await phone.launch();
  await openThread(phone, 'Test Owner');

  await expect(phone.getText('Is it available?')).toBeVisible();
  await expect(phone.getText('Yes, it is')).toBeVisible();
});

test('a block stops messages both ways until it is lifted', async ({ phone, secondPhone, api }) => {
  const { owner, renter } = await createEnquiry(api);
  await phone.signIn(renter);
  await openThread(phone, 'Test Owner');
  await secondPhone.signIn(owner);
  await openThread(secondPhone, 'Test Renter');

  await secondPhone.pressButton('Options');
  await secondPhone.pressButton('Block Test Renter');
  await secondPhone.pressButton('Block');
  await expect(secondPhone.getInput('Your message')).toBeHidden();
  await expect(phone.getText('You cannot message this person.')).toBeVisible();

  await secondPhone.pressButton('Unblock Test Renter');
  await secondPhone.pressButton('Unblock');
  await sendMessage(phone, 'Hello again');
  await expect(secondPhone.getText('Hello again')).toBeVisible();
});

test('scrolling up loads a long thread to its first message', async ({ phone, api }) => {
  const { owner, renter, conversation } = await createEnquiry(api);
  for (let index = 1; index <= 110; index += 1) await owner.sendMessage(conversation, `Reply ${index}`);
  await phone.signIn(renter);
  await openThread(phone, 'Test Owner');
  await phone.getText('Reply 110').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    expect(await phone.getText('Is it available?').count()).toBe(1);
  }).toPass({ intervals: [100] });
});
