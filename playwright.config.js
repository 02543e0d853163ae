const {defineConfig} = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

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
