const { expect } = require('@playwright/test');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Searches from the Map tab, takes the best match, and waits for the map to arrive there. */
async function searchPlace(phone, text) {
  await phone.getButton(/^Search places/).click();
  await phone.getInput('Search for a place').fill(text);
  await phone.getInput('Search for a place').press('Enter');
  await expect(phone.getButton(/^Search places, showing /)).toBeVisible();
}

/** The rent pin that reads `rentLabel`, such as '₹20k'. */
function getPin(phone, rentLabel) {
  return phone.getButton(new RegExp(`^${escapeRegExp(rentLabel)}, `));
}

/** The preview card of the selected pin. */
function getPreviewCard(phone) {
  return phone.getButton(/^Open /);
}

/** Opens a listing's detail screen through its pin and its preview card. */
async function openListing(phone, rentLabel) {
  await getPin(phone, rentLabel).click();
  await getPreviewCard(phone).click();
}

function getMap(phone) {
  return phone.getControl('group', 'Map of rentals');
}

/** Pans the map by `offset`, in points. The drag starts on the side that it moves away from. */
async function dragMap(phone, offset) {
  const { x, y, width, height } = await getMap(phone).boundingBox();
  const start = { x: x + (width - offset.x) / 2, y: y + (height - offset.y) / 2 };
  await phone.page.mouse.move(start.x, start.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 5 });
  await phone.page.mouse.up();
}

module.exports = { dragMap, getMap, searchPlace, getPin, getPreviewCard, openListing };
