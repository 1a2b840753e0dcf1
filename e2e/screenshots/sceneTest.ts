import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/i18n';
import { FALLBACK_LANGUAGE } from '../../src/i18n/language';
import { pauseClockAtLaunchTime } from '../appTest';
import { AppDriver } from './AppDriver';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

export interface SceneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

/** Provides `t` in the project's language, and `app`, which saves to the project's directory. */
export const test = baseTest.extend<SceneOptions & { t: TFunction; app: AppDriver }>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  t: async ({ locale }, runTest) => {
    await runTest(i18n.getFixedT(locale ?? FALLBACK_LANGUAGE));
  },

  app: async ({ page, safeAreaInsets, t }, runTest, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await pauseClockAtLaunchTime(page);
    await runTest(new AppDriver(page, t, path.join(OUTPUT_DIRECTORY, project.name)));
  },
});
