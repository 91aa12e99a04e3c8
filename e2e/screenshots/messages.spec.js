const { openListing, searchPlace } = require('../support/map');
const { createEnquiry, getSendStates, getThreadRow, openThread, sendMessage } = require('../support/messages');
const { denyNotifications } = require('../support/notifications');
const {
  test,
  expect,
  failRequests,
  stallRequests,
  LONGEST_NAME,
  SEEDED_OWNER,
  SEEDED_RENTER,
} = require('../support/screenshotFixtures');

const ANY_THREAD_ROW = / in .*, /;
const LONGEST_LISTING = { type: 'villa', bedrooms: 10, rent: 1000000, lat: 12.8452, lng: 77.6602 };

test("a renter's inbox and thread", async ({ phone, capture }) => {
  await phone.openTab('Inbox');
  await capture('inbox-signed-out');
  await phone.signIn(SEEDED_RENTER);
  await phone.openTab('Inbox');
  await expect(phone.getButton(ANY_THREAD_ROW).first()).toBeVisible();
  await capture('inbox');
  await phone.getButton(ANY_THREAD_ROW).first().click();
  await capture('thread');

  await phone.setOffline(true);
  await sendMessage(phone, 'I can come at 11 on Sunday');
  await capture('thread-offline');
  await phone.pressButton('Back');
  await capture('inbox-offline');
});

test('a new thread', async ({ phone, api, capture }) => {
  const owner = await api.createUser('Test Owner');
  const listing = await owner.publishListing({ rent: 12300, deposit: 0, lat: 12.2958, lng: 76.6394 });
  await phone.signIn(await api.createUser('Test Renter'));
  await phone.openTab('Inbox');
  await expect(phone.getText('No messages yet')).toBeVisible();
  await capture('inbox-empty');

  await phone.openTab('Map');
  await searchPlace(phone, 'Mysuru');
  await openListing(phone, '₹12.3k');
  await phone.pressButton('Message');
  await capture('thread-new');

  await owner.callApi('DELETE', `/listings/${listing.id}`);
  await phone.pressButton('Is it available?');
  await expect(phone.getText('This home is no longer available.')).toBeVisible();
  await capture('thread-refused');
});

test("an owner's leads", async ({ phone, capture }) => {
  await phone.signInAsOwner(SEEDED_OWNER);
  await phone.openTab('Leads');
  await expect(phone.getButton(/^Status of/).first()).toBeVisible();
  await capture('leads');
  await phone
    .getControl('radio', / leads?/)
    .nth(1)
    .click();
  await capture('leads-of-listing');

  await phone.setOffline(true);
  await phone
    .getButton(/^Status of/)
    .first()
    .click();
  await capture('lead-status');
  await phone.getControl('radio', 'Closed').click();
  await capture('leads-offline');
});

test('the longest content, failing, blocked and deleted', async ({ phone, api, capture }) => {
  const enquiry = await createEnquiry(api, { renterName: LONGEST_NAME, listingFields: LONGEST_LISTING });
  const { owner, renter, listing, conversation } = enquiry;
  await renter.sendMessage(conversation, `https://example.com/${'a'.repeat(120)}\nIs this the same home?`);
  await denyNotifications(phone);
  await phone.signInAsOwner(owner);
  await phone.openTab('Leads');
  await expect(getThreadRow(phone, LONGEST_NAME)).toBeVisible();
  await capture('leads-longest');
  await phone.openTab('Inbox');
  await capture('inbox-longest');

  await openThread(phone, LONGEST_NAME);
  await phone.getInput('Your message').fill('A very long message. '.repeat(48));
  await capture('thread-longest');
  await phone.page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.fallback(),
  );
  await sendMessage(phone, 'Yes, it is');
  await expect(getSendStates(phone, 'Failed')).toBeVisible();
  await capture('thread-failed');

  await phone.pressButton('Options');
  await capture('thread-options');
  await phone.pressButton(`Block ${LONGEST_NAME}`);
  await capture('thread-block');
  await phone.pressButton('Block');
  await capture('thread-blocked');

  await owner.callApi('POST', `/listings/${listing.id}/pause`);
  await renter.callApi('POST', '/me/delete-request');
  await phone.launch();
  await openThread(phone, 'Deleted user');
  await capture('thread-deleted-user');
});

test('no leads', async ({ phone, api, capture }) => {
  await phone.signInAsOwner(await api.createUser('Test Owner'));
  await phone.openTab('Leads');
  await expect(phone.getText('No leads yet')).toBeVisible();
  await capture('leads-empty');
});

for (const [state, interceptRequests, getIndicator] of [
  ['loading', stallRequests, (phone) => phone.getControl('progressbar', 'Loading')],
  ['error', failRequests, (phone) => phone.getButton('Retry')],
]) {
  test(`the lists' ${state} state`, async ({ phone, api, capture }) => {
    await interceptRequests(phone, /^\/(conversations|leads)/);
    await phone.signInAsOwner(await api.createUser('Test Owner'));
    for (const tab of ['Inbox', 'Leads']) {
      await phone.openTab(tab);
      await expect(getIndicator(phone)).toBeVisible();
      await capture(`${tab.toLowerCase()}-${state}`);
    }
  });

  test(`a thread's ${state} state`, async ({ phone, api, capture }) => {
    await interceptRequests(phone, /\/messages$/);
    await phone.signIn((await createEnquiry(api)).renter);
    await openThread(phone, 'Test Owner');
    await expect(getIndicator(phone)).toBeVisible();
    await capture(`thread-${state}`);
  });
}
