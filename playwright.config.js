import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/acceptance/support/findChromium';

// Paths are absolute, so that a config in another directory can extend this one.
export default defineConfig({
  testDir: path.join(__dirname, 'test/acceptance'),
  testMatch: '**/*.spec.js',
  outputDir: path.join(__dirname, 'build/test-results'),
  globalSetup: path.join(__dirname, 'test/acceptance/support/globalSetup.js'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60000,
  expect: { timeout: 10000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
