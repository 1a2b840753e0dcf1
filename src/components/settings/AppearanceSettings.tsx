import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Language, LANGUAGES, type Settings, THEME_PREFERENCES } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { resolveLanguage } from '../../i18n/language';
import { changeSettings } from '../../store/settingsSlice';
import { SPACING } from '../../theme';
import { OptionSheet } from '../ui/OptionSheet';
import { ActionRow } from './ActionRow';
import { SegmentedControl } from './SegmentedControl';
import { SettingsGroup } from './SettingsGroup';

/** Never translated, so that people find their language whichever one the app is in. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
};
const REGION_NAMES: Partial<Record<Language, string>> = { pt: 'Brasil' };

export function AppearanceSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { theme, locale } = useAppSelector(state => state.settings);
  const systemLanguage = useAppSelector(state =>
    resolveLanguage('system', state.device.locale.languageTags),
  );
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <SettingsGroup title={t('settings.sections.appearance')}>
        <View style={styles.themeRow}>
          <SegmentedControl
            label={t('settings.theme.title')}
            segments={THEME_PREFERENCES.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            selectedValue={theme}
            onSelect={value => dispatch(changeSettings({ theme: value }))}
          />
        </View>
        <ActionRow
          icon={Languages}
          label={t('settings.language.title')}
          value={locale === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[locale]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </SettingsGroup>
      {isLanguageSheetOpen && (
        <OptionSheet<Settings['locale']>
          title={t('settings.language.title')}
          options={[
            {
              value: 'system',
              label: t('settings.language.system'),
              description: LANGUAGE_NAMES[systemLanguage],
            },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
              description: REGION_NAMES[value],
            })),
          ]}
          selectedValue={locale}
          onSelect={value => dispatch(changeSettings({ locale: value }))}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ themeRow: { paddingVertical: SPACING.xs } });
