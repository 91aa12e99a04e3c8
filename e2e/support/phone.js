const path = require('node:path');
const { expect } = require('@playwright/test');

const { expectLabelledControls } = require('./accessibility');
const { PREVIEW_BUILD_DIRECTORY } = require('./paths');

const PREVIEW_FILE_PATHS = /^\/($|_expo\/|assets\/)/;

/** One device running the app: a browser context with its own storage. */
class Phone {
  #serverUrl;
  #api;
  #problems = [];

  constructor(page, serverUrl, api) {
    this.page = page;
    this.#serverUrl = serverUrl;
    this.#api = api;
  }

  /** Serves the built preview from disk, as a phone holds its bundle, so the app also starts offline. */
  async install() {
    const context = this.page.context();
    await context.addInitScript((url) => (window.thikanaApiUrl = url), this.#serverUrl);
    // Chromium treats a page served from disk as public, so its WebSocket to loopback needs this permission.
    await context.grantPermissions(['local-network-access'], { origin: this.#serverUrl });
    await context.route(
      (url) => url.origin === this.#serverUrl && PREVIEW_FILE_PATHS.test(url.pathname),
      (route) => {
        const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
        return route.fulfill({ path: path.join(PREVIEW_BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname) });
      },
    );
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== this.#serverUrl,
      (route) => {
        this.#problems.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
    this.page.on('pageerror', (error) => this.#problems.push(error.stack));
  }

  /** Starts the app, or restarts it with what it has stored. */
  async launch() {
    await this.page.goto(this.#serverUrl);
    await expect(this.getControl('tab', 'Profile').or(this.getInput('E-mail address'))).toBeVisible();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Cached data reaches the device's storage up to a second after it loads. */
  async waitForStoredText(text) {
    await expect.poll(() => this.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  }

  /** Screens lower in the stack stay in the DOM, so every locator keeps to what is visible. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getInput(name) {
    return this.getControl('textbox', name);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** A tab's label can end in its badge count. */
  openTab(title) {
    return this.getControl('tab', new RegExp(`^${title}`)).click();
  }

  /** Fills in the open sign-in screen. */
  async submitSignIn(email) {
    await this.getInput('E-mail address').fill(email);
    await this.pressButton('Send code');
    await expect(this.getInput('6-digit code')).toBeVisible();
    await this.getInput('6-digit code').fill(await this.#api.readCode(email));
  }

  /** Signs in as an existing user from the Profile tab, and stays there. */
  async signIn({ email }) {
    await this.openTab('Profile');
    await this.pressButton('Sign in');
    await this.submitSignIn(email);
    await expect(this.getButton('Sign out')).toBeVisible();
  }

  /** Signs in and opens My Listings. */
  async signInAsOwner(user) {
    await this.signIn(user);
    await this.getControl('radio', 'Owner').click();
    await expect(this.getControl('tab', 'My Listings')).toBeVisible();
  }

  /** Fails on an uncaught error, a request to another host, or a control with no role or label. */
  async expectHealthy() {
    expect(this.#problems).toEqual([]);
    await expectLabelledControls(this.page);
  }
}

module.exports = { Phone };
