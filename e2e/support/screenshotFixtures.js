const fs = require('node:fs');
const path = require('node:path');

const { test: endToEndTest, expect } = require('./fixtures');
const { ROOT_DIRECTORY } = require('./paths');
const { startServer } = require('./server');

const SEED_TIMEOUT_MS = 300000;
const ANIMATION_DURATION_MS = 400;
const SAFE_AREA_BY_PROJECT = { '390x844': { top: 47, bottom: 34 }, '320x568': { top: 20, bottom: 0 } };
const DEFAULT_ARCHIVE_DIRECTORY = path.join(ROOT_DIRECTORY, 'tile-archives');

const SEEDED_OWNER = { email: 'owner@thikana.example' };
const SEEDED_RENTER = { email: 'renter@thikana.example' };
const LONGEST_NAME = 'Wwwwwwwwwwwwwwwwwww Mmmmmmmmmmmmmmmmmmmm';

/** The end-to-end fixtures on one seeded server for each worker, with a phone's safe area and `capture(name)`. */
const test = endToEndTest.extend({
  seededServer: [
    async ({}, provide) => {
      fs.mkdirSync(DEFAULT_ARCHIVE_DIRECTORY, { recursive: true });
      const tileArchiveDirectory = process.env.TILE_ARCHIVE_DIRECTORY ?? DEFAULT_ARCHIVE_DIRECTORY;
      const server = await startServer({ shouldSeed: true, tileArchiveDirectory });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],
  async server({ seededServer }, provide) {
    await provide(seededServer);
  },
  async page({ page }, provide, testInfo) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_BY_PROJECT[testInfo.project.name] });
    await provide(page);
  },
  async capture({ phone }, provide, testInfo) {
    await provide(async (name) => {
      await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
      await phone.page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
      );
      await phone.page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });
      await phone.expectHealthy();
    });
  },
});

/** Leaves requests to `pathname` (a string or a RegExp) unanswered, to show a loading state. */
function stallRequests(phone, pathname) {
  return phone.page.route(matchPath(pathname), () => {});
}

/** Answers requests to `pathname` with a server error. */
function failRequests(phone, pathname) {
  const json = { code: 'internal_error', message: 'Something went wrong on our side. Please try again' };
  return phone.page.route(matchPath(pathname), (route) => route.fulfill({ status: 500, json }));
}

function matchPath(pathname) {
  return (url) => (pathname instanceof RegExp ? pathname.test(url.pathname) : url.pathname === pathname);
}

module.exports = { test, expect, stallRequests, failRequests, SEEDED_OWNER, SEEDED_RENTER, LONGEST_NAME };
