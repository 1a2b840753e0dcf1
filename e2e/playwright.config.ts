import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './chromium';

const BASE_URL = 'http://127.0.0.1:5173';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../build/e2e',
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromiumPath() },
  },
  // The development build, because only it logs React's warnings.
  webServer: { command: 'npm run dev', url: BASE_URL, reuseExistingServer: !process.env.CI },
});
