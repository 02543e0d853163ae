const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');
const {createVariantProject, DEMO_PROJECT} = require('./support/variants');

const DEFAULT_VARIANTS = '390-en-light,390-zh-dark,320-en-dark,1360-zh-light';

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: '../support/globalSetup.mjs',
  reporter: 'dot',
  projects: [
    {name: 'coverage', testMatch: 'coverage.spec.mjs'},
    DEMO_PROJECT,
    ...(process.env.VARIANTS ?? DEFAULT_VARIANTS)
      .split(',')
      .map(name => createVariantProject(name, 'screenshots.mjs')),
  ],
});
