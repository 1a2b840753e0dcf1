import { test as baseTest, expect, type Page } from '@playwright/test';

import { LAUNCH_TIME_MS } from '../test/fixtures/clock';

export async function pauseClockAtLaunchTime(page: Page) {
  await page.clock.install({ time: LAUNCH_TIME_MS - 60_000 });
  await page.clock.pauseAt(LAUNCH_TIME_MS);
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Opens Home on a stopped clock, and fails the test on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await pauseClockAtLaunchTime(page);
    await page.goto('/');
    await getHeading(page, 'Good morning').waitFor();

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
