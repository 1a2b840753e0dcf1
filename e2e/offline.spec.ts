import { expect } from '@playwright/test';

import { getHeading, press, test } from './appTest';

test('makes no network request during a brew, its log and Learn', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await press(page, 'Start One-cup five pours');
  await getHeading(page, 'Get ready').waitFor();
  await page.clock.runFor(5000);
  await page.clock.fastForward(180_000);
  await getHeading(page, 'Done').waitFor();
  await page.clock.runFor(2000);
  await press(page, '4 stars', 'radio');
  await press(page, 'Save');
  await page.getByRole('button', { name: /January 23, 2027, 1 brew$/ }).waitFor();
  await press(page, 'Learn', 'tab');
  await press(page, /^Roasting/);
  await press(page, /^What heat does to a green bean/);
  await getHeading(page, 'What heat does to a green bean').waitFor();

  expect(requestedUrls).toEqual([]);
});
