import { createSelector } from '@reduxjs/toolkit';

import type { Language } from '../domain/settings';
import { createFormatters } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import { resolveLanguage, resolveLanguageTag } from '../i18n/language';
import type { RootState } from './types';

export function selectLanguage(state: RootState): Language {
  return resolveLanguage(state.settings.locale, state.device.locale.languageTags);
}

function selectLanguageTag(state: RootState): string {
  return resolveLanguageTag(selectLanguage(state), state.device.locale.languageTags);
}

/** The `t` function for code outside components. */
export const selectTranslate = createSelector([selectLanguage], language =>
  i18n.getFixedT(language),
);

export const selectFormatters = createSelector(
  [
    selectTranslate,
    selectLanguageTag,
    (state: RootState) => state.settings.weightUnit,
    (state: RootState) => state.settings.tempUnit,
    (state: RootState) => state.device.locale.uses24HourClock,
  ],
  (t, languageTag, weightUnit, tempUnit, uses24HourClock) =>
    createFormatters({ t, languageTag, weightUnit, tempUnit, uses24HourClock }),
);
