import {test as baseTest, expect} from '@playwright/test';
import {createManager} from './api.mjs';

export {expect};

export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  /** An API client for the manager of a new, empty company. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  manager: async ({}, provide) => provide(await createManager()),

  /** Fails the test on an uncaught error or a console error of the app. */
  page: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      // Chromium itself logs every refused or failed request.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});
