import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../chromium';
import type { SceneOptions } from './sceneTest';

const PORT = 5176;
const BASE_URL = `http://127.0.0.1:${PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mts --outDir ../build/screenshots-preview';

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig<SceneOptions>({
  testMatch: '*.scenes.ts',
  outputDir: '../../build/screenshots-results',
  timeout: 120_000,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    deviceScaleFactor: 2,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'light', use: { ...REGULAR_PHONE, locale: 'en-US' } },
    { name: 'dark', use: { ...REGULAR_PHONE, locale: 'en-US', colorScheme: 'dark' } },
    { name: 'german', use: { ...SMALL_PHONE, locale: 'de-DE' } },
    { name: 'french', use: { ...SMALL_PHONE, locale: 'fr-FR' } },
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: '../..',
    url: BASE_URL,
    timeout: 240_000,
  },
});
