import { screen } from '@testing-library/react-native';

import { START_DELAY_MS } from '../src/domain/activeBrew';
import { advanceTime, press, renderApp, type RenderOptions } from './renderApp';

/** Opens Recipe Detail from Home. */
export async function openRecipe(brewerName = 'Cone dripper', recipeName = 'One-cup five pours') {
  await press(new RegExp(`^${brewerName},`));
  await press(new RegExp(`^${recipeName},`));
}

/** Launches the app and opens "One-cup five pours". */
export async function renderRecipe(options?: RenderOptions) {
  const app = await renderApp(options);
  await openRecipe();
  return app;
}

/** Starts a brew from Home and waits for the count-in, so that the timer is at 0:00. */
export async function beginBrew(brewerName?: string, recipeName?: string) {
  await openRecipe(brewerName, recipeName);
  await press('Start brew');
  await advanceTime(START_DELAY_MS);
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}
