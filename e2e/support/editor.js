const { SAMPLE_PHOTO } = require('./paths');

const chooseOption = (phone, name) => phone.getControl('radio', name).click();

async function fillBasics(phone) {
  for (const name of ['Flat', '2 BHK', 'Semi', 'Car']) await chooseOption(phone, name);
}

/** Sets the pin by search, and waits until its locality is confirmed. */
async function searchLocality(phone, name) {
  await phone.pressButton('Search for the area');
  await phone.getInput('Search for a place').fill(name);
  await phone.getInput('Search for a place').press('Enter');
  await phone.getControl('radio', name).waitFor();
}

async function choosePhotos(phone, files = SAMPLE_PHOTO) {
  const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.pressButton('Choose photos')]);
  await fileChooser.setFiles(files);
}

module.exports = { chooseOption, choosePhotos, fillBasics, searchLocality };
