const { test: baseTest, expect } = require('@playwright/test');

const { createApi } = require('./api');
const { Phone } = require('./phone');
const { startServer } = require('./server');

async function openPhone(page, server, api) {
  const phone = new Phone(page, server.url, api);
  await phone.install();
  await phone.launch();
  return phone;
}

/** Each test has its own unseeded server, its `api`, a `phone`, and a `secondPhone` if it asks for one. */
const test = baseTest.extend({
  async server({}, provide) {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  async api({ server }, provide) {
    await provide(createApi(server.url));
  },
  async phone({ page, server, api }, provide) {
    const phone = await openPhone(page, server, api);
    await provide(phone);
    await phone.expectHealthy();
  },
  async secondPhone({ browser, server, api }, provide) {
    const page = await browser.newPage();
    const phone = await openPhone(page, server, api);
    await provide(phone);
    await phone.expectHealthy();
    await page.close();
  },
});

module.exports = { test, expect };
