const os = require('node:os');
const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/chromium');

// Each worker's server holds a dozen or more of PostgreSQL's 100 default connections.
const MAX_WORKER_COUNT = 4;

function buildScreenshotProject(width, height) {
  return {
    name: `${width}x${height}`,
    testDir: 'e2e/screenshots',
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: Math.min(MAX_WORKER_COUNT, Math.ceil(os.availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    buildScreenshotProject(390, 844),
    buildScreenshotProject(320, 568),
  ],
});
