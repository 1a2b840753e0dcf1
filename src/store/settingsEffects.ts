import { i18n } from '../i18n/i18n';
import { selectLanguage } from './localeSelectors';
import type { EffectContext } from './types';
import { watchValue } from './watchState';

/** Applies the language and the theme outside the store. */
export function startSettingsEffects(context: EffectContext): void {
  watchValue(context, selectLanguage, language => void i18n.changeLanguage(language));
  watchValue(
    context,
    state => state.settings.theme,
    theme => context.services.systemAppearance.applyTheme(theme),
  );
}
