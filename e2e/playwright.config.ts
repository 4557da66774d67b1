import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium.ts';

/** Each worker runs a browser, a server and a connection pool. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    // Far from the shop, so that a time taken from the phone's zone shows up as a failure.
    timezoneId: 'Asia/Tokyo',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
