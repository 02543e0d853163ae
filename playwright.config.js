const {defineConfig} = require('@playwright/test');
const which = require('which');
const {
  createVariantProject,
  DEMO_PROJECT,
} = require('./e2e/screens/support/variants');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ACCESSIBILITY_SPEC = 'e2e/screens/accessibility.spec.mjs';
const ROLES_SPEC = 'e2e/screens/roles.spec.mjs';

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return path;
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  projects: [
    {name: 'flows', testIgnore: [ACCESSIBILITY_SPEC, ROLES_SPEC]},
    DEMO_PROJECT,
    createVariantProject('390-en-light', [ACCESSIBILITY_SPEC, ROLES_SPEC]),
    createVariantProject('1360-zh-dark', ACCESSIBILITY_SPEC),
  ],
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
