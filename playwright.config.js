const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/chromium');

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
