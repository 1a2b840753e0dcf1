import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getRecipe, type RecipeId } from '../../src/content/recipes';
import { START_DELAY_MS } from '../../src/domain/activeBrew';
import { ENTRY_KEY_PREFIX } from '../../src/services/storageFormat';
import { buildStoredValues, type StoredData } from '../../test/fixtures/storedValues';
import { press } from '../appTest';
import { seedStorage } from './previewStorage';

/** Longer than any transition of the app. */
const TRANSITION_MS = 350;

interface LaunchOptions extends StoredData {
  hasUnreadableEntry?: boolean;
  areAlertsDenied?: boolean;
}

/** Operates the preview on a paused clock and saves its screenshots to `outputDirectory`. */
export class AppDriver {
  private brewStartMs = 0;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly outputDirectory: string,
  ) {}

  async launch({ hasUnreadableEntry, areAlertsDenied, ...storedData }: LaunchOptions = {}) {
    await seedStorage(this.page, {
      ...buildStoredValues(storedData),
      ...(hasUnreadableEntry && { [`${ENTRY_KEY_PREFIX}truncated`]: '{' }),
    });
    await this.page.goto(areAlertsDenied ? '/?notifications=denied' : '/');
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Presses the control whose whole label is `label`. */
  async pressControl(label: string, role?: Parameters<typeof press>[2]) {
    await press(this.page, label, role);
  }

  /** Presses the last button whose label contains `text`. */
  async pressCard(text: string) {
    await this.page.getByRole('button', { name: text }).last().click();
  }

  async fillField(label: string, text: string) {
    const textFields = this.page.locator('input:visible, textarea:visible');
    const field = textFields.and(this.page.getByLabel(label, { exact: true }));
    await field.focus();
    // A field that selects its text on focus does so in a timer.
    await this.page.clock.runFor(1);
    await field.fill(text);
  }

  async openRecipe(recipeId: RecipeId) {
    await this.pressCard(this.t(`brewers.${getRecipe(recipeId).brewerId}.name`));
    await this.pressCard(this.t(`recipes.${recipeId}.name`));
  }

  async startBrew(recipeId: RecipeId) {
    await this.openRecipe(recipeId);
    await this.pressControl(this.t('recipeDetail.start'));
    await this.page.getByRole('timer').waitFor();
    this.brewStartMs = (await this.page.evaluate(() => Date.now())) + START_DELAY_MS;
  }

  /** Moves the clock to `elapsedSec` after the count-in of the last `startBrew`. */
  async advanceBrewTo(elapsedSec: number) {
    await this.page.clock.pauseAt(this.brewStartMs + elapsedSec * 1000);
  }

  async waitForText(text: string) {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async captureScreen(name: string) {
    await this.page.clock.runFor(TRANSITION_MS);
    await this.page.screenshot({
      path: path.join(this.outputDirectory, `${name}.png`),
      animations: 'disabled',
      // A phone draws no focus ring.
      style: '* { outline: none !important }',
    });
  }

  /** Captures the screen in a viewport that is as high as its scrolling content. */
  async captureFullHeight(name: string) {
    await this.page.clock.runFor(TRANSITION_MS);
    const { width, height, overflowHeight } = await this.page.evaluate(() => {
      const overflowHeights = [...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight);
      return {
        width: innerWidth,
        height: innerHeight,
        overflowHeight: Math.max(0, ...overflowHeights),
      };
    });
    await this.page.setViewportSize({ width, height: height + overflowHeight });
    await this.captureScreen(name);
    await this.page.setViewportSize({ width, height });
  }
}
