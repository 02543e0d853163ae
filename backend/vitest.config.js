import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/support/globalSetup.js',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens up to 10 connections; PostgreSQL allows 100 by default.
    maxWorkers: 4,
  },
});
