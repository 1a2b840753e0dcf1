import { expect } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/hooks/useDoubleTapGuard';
import { getHeading, press, test } from './appTest';

test('guides a whole brew with a reload in the middle', async ({ page }) => {
  await press(page, /^Cone dripper,/);
  await press(page, /^One-cup five pours,/);
  await page.getByRole('textbox', { name: 'Dose' }).fill('18');
  await press(page, 'Start brew');
  await expect(getHeading(page, 'Get ready')).toBeVisible();

  await page.clock.runFor(5000);
  await expect(getHeading(page, 'Pour to 60 g')).toBeVisible();

  await page.clock.runFor(51_000);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveAccessibleName('0:09 to reach 120 g');

  await page.clock.runFor(129_000);
  await expect(getHeading(page, 'Done')).toBeVisible();

  await page.clock.runFor(2000);
  await expect(page.getByRole('textbox', { name: 'Water' })).toHaveValue('300');
});

test('keeps the timer controls in one position through every step on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, /^Switch dripper,/);
  await press(page, /^Steep, drip, cool steep,/);
  await press(page, 'Start brew');
  const pauseButton = page.getByRole('button', { name: 'Pause' });
  const expectedBox = await pauseButton.boundingBox();

  for (let stepNumber = 1; stepNumber <= 12; stepNumber += 1) {
    await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
    await press(page, 'Skip');
    await page.getByText(`Step ${stepNumber} of 12`).waitFor();

    expect(await pauseButton.boundingBox()).toEqual(expectedBox);
  }
});
