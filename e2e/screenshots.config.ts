import {defineConfig} from '@playwright/test';
import testConfig from './playwright.config.ts';

export default defineConfig(testConfig, {
  testDir: 'screens',
  timeout: 600_000,
  use: {savesScreenshots: true},
});
