const { expect } = require('@playwright/test');

/** Publishes a listing, and has a renter ask "Is it available?" about it. */
async function createEnquiry(api, { ownerName = 'Test Owner', renterName = 'Test Renter', listingFields } = {}) {
  const [owner, renter] = await Promise.all([api.createUser(ownerName), api.createUser(renterName)]);
  const listing = await owner.publishListing(listingFields);
  return { owner, renter, listing, conversation: await renter.sendEnquiry(listing, 'Is it available?') };
}

/** The inbox row, or the lead, of the person called `name`. */
function getThreadRow(phone, name) {
  return phone.getButton(new RegExp(`^${name}, `));
}

async function openThread(phone, name) {
  await phone.openTab('Inbox');
  await getThreadRow(phone, name).first().click();
  await expect(phone.getControl('heading', name)).toBeVisible();
}

async function sendMessage(phone, text) {
  await phone.getInput('Your message').fill(text);
  await phone.pressButton('Send');
}

/** The icons of the user's messages in `state`: 'Pending', 'Sent' or 'Failed'. */
function getSendStates(phone, state) {
  return phone.getControl('img', state);
}

module.exports = { createEnquiry, getSendStates, getThreadRow, openThread, sendMessage };
