import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { BrewEntry } from '../src/domain/brewEntry';
import { LIGHT_COLORS } from '../src/theme';
import { createEntry } from './fixtures/entries';
import { normalizeSpaces } from './fixtures/localization';
import { press, renderApp, type RenderOptions, typeText } from './renderApp';

/** Only the label of a brew row has a dose followed by water. */
const BREW_ROW_LABEL = /, [\d.]+ (g|oz) · [\d.]+ (g|oz)/;

const HEATMAP_COLORS = [
  LIGHT_COLORS.background,
  LIGHT_COLORS.heatmapLevel1,
  LIGHT_COLORS.heatmapLevel2,
  LIGHT_COLORS.heatmapLevel3,
];

/** Launches the app and opens the Journal tab. */
export async function renderJournal(options?: RenderOptions) {
  const app = await renderApp(options);
  await press('Journal', 'tab');
  return app;
}

/** Opens the only brew of the list on screen. */
export async function openBrewRow() {
  await press(BREW_ROW_LABEL);
}

/** Opens today's only entry in Brew Session Detail. `options.entries` must have other dates. */
export async function renderEntry(overrides?: Partial<BrewEntry>, options: RenderOptions = {}) {
  const entries = [createEntry(overrides), ...(options.entries ?? [])];
  const app = await renderJournal({ ...options, entries });
  await openBrewRow();
  return app;
}

export function listBrewRowLabels(): string[] {
  return screen
    .queryAllByLabelText(BREW_ROW_LABEL)
    .map(row => normalizeSpaces(row.props.accessibilityLabel));
}

/** `monthDay` is a date such as "January 23". */
export function getDayCell(monthDay: string) {
  return screen.getByLabelText(new RegExp(`, ${monthDay}, \\d{4}, `));
}

export async function selectDay(monthDay: string) {
  await press(getDayCell(monthDay).props.accessibilityLabel);
}

/** The level whose color fills the day's cell in the light theme. */
export function getShadeLevel(monthDay: string): number {
  const tile = within(getDayCell(monthDay)).getByTestId('heatmap-tile');
  return HEATMAP_COLORS.indexOf(StyleSheet.flatten(tile.props.style).backgroundColor);
}

/** Saves a manual brew for the selected day. */
export async function logManualBrew() {
  await press('Log a brew for the selected day');
  await typeText('Dose', '12');
  await typeText('Water', '200');
  await press('Save');
}
