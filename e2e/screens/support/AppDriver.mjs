import {randomUUID} from 'node:crypto';
import {createRequire} from 'node:module';
import {expect} from '@playwright/test';
import {findField, pressButton, pressRow} from '../../support/actions.mjs';
import {setAirplaneMode} from '../../support/sync.mjs';
import {buildScreenUrl} from './registeredScreens.mjs';

// Playwright compiles the app's modules to CommonJS.
const {i18n} = createRequire(import.meta.url)('../../../src/locales/i18n');

/** Drives the app in either language: controls are named by their text keys. */
export class AppDriver {
  /** Console errors and warnings, uncaught errors and 403 responses. */
  problems = [];
  #pendingRequests = new Set();

  constructor(page, language) {
    this.page = page;
    this.t = i18n.getFixedT(language);
    page.on('request', request => this.#pendingRequests.add(request));
    for (const eventName of ['requestfinished', 'requestfailed']) {
      page.on(eventName, request => this.#pendingRequests.delete(request));
    }
    page.on('pageerror', error => this.problems.push(error.stack));
    page.on('response', response => {
      if (response.status() === 403) {
        this.problems.push(`${response.url()} returned 403`);
      }
    });
    page.on('console', message => {
      // Chromium itself logs every refused or failed request.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        this.problems.push(message.text());
      }
    });
  }

  async signIn({email, password}) {
    await this.fillField('auth.email', email);
    await this.fillField('auth.password', password);
    await this.pressButton('auth.signIn');
    await this.page
      .getByText(this.t('common.tabs.more'), {exact: true})
      .click();
    await this.page
      .getByText(this.t('sync.states.synced'))
      .waitFor({timeout: 60_000});
  }

  /** Mounts `screen` without a reload, as the browser's Back button does. */
  async openScreen(screen, params) {
    // React Navigation would restore the mounted screen for a URL that it knows.
    const url = buildScreenUrl(screen, {...params, visitId: randomUUID()});
    await this.page.evaluate(newUrl => {
      history.replaceState(null, '', newUrl);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await this.waitUntilIdle();
  }

  /** Waits until the app has rendered the responses to all its requests. */
  async waitUntilIdle() {
    await expect(async () => {
      expect(this.#pendingRequests.size).toBe(0);
      await this.page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => requestIdleCallback(resolve));
      });
      expect(this.#pendingRequests.size).toBe(0);
    }).toPass({intervals: [25], timeout: 30_000});
  }

  pressButton(textKey) {
    return pressButton(this.page, this.t(textKey));
  }

  pressRow(textKey) {
    return pressRow(this.page, this.t(textKey));
  }

  selectTab(textKey) {
    return this.page
      .getByRole('tab', {name: this.t(textKey)})
      .last()
      .click();
  }

  async chooseMenuAction(textKey) {
    await this.pressButton('common.moreActions');
    await this.pressRow(textKey);
  }

  fillField(textKey, value) {
    return findField(this.page, this.t(textKey)).fill(value);
  }

  enterSearchText(text) {
    return this.page.getByRole('searchbox').last().fill(text);
  }

  setAirplaneMode(isAirplaneMode) {
    return setAirplaneMode(this.page, isAirplaneMode);
  }

  /** Answers the API requests under `path` with a 500. */
  failRequests(path) {
    return this.page.route(
      url => url.href.startsWith(process.env.VITE_SERVER_URL + path),
      route =>
        route.fulfill({
          status: 500,
          json: {error: {code: 'internal_error', message: 'simulated failure'}},
        }),
    );
  }

  /** Closes an open sheet, removes the focus ring and restores the connection. */
  async resetState() {
    await this.page.keyboard.press('Escape');
    await this.page.evaluate(() => document.activeElement.blur());
    await this.page.unrouteAll();
    await this.setAirplaneMode(false);
  }
}
