import { screen } from '@testing-library/react-native';

import type { BrewEntry } from '../src/domain/brewEntry';
import type { FakeServices } from './fakes/fakeServices';
import { createFinishedBrew } from './fixtures/brews';
import { listStoredEntries } from './fixtures/storedValues';
import { openBrewRow, renderJournal } from './journalActions';
import { press, renderApp, type RenderOptions, typeText } from './renderApp';

export async function openTimedForm(options?: RenderOptions) {
  const app = await renderApp({ brew: createFinishedBrew(), ...options });
  await press('Log this brew');
  return app;
}

export async function openBackfillForm(options?: RenderOptions) {
  const app = await renderJournal(options);
  await press('Log a brew for the selected day');
  return app;
}

/** `entry` is today's only entry. */
export async function openEditForm(entry: BrewEntry, options?: RenderOptions) {
  const app = await renderJournal({ entries: [entry], ...options });
  await openBrewRow();
  await press('Edit brew');
  return app;
}

export async function typeRequiredFigures() {
  await typeText('Dose', '12');
  await typeText('Water', '250');
}

export async function pickDate(date: string) {
  await press(/^Date:/);
  await typeText('Date picker', date);
}

export async function pickRecipe(brewerName: string, recipeName: string) {
  await press(/^Brewer and recipe:/);
  await press(brewerName, 'radio');
  await press(recipeName, 'radio');
}

/** Presses Save and returns every stored entry. */
export async function saveForm(services: FakeServices) {
  await press('Save');
  return listStoredEntries(services);
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}
