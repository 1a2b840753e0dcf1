import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AboutSettings } from '../components/settings/AboutSettings';
import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import { BrewingSettings } from '../components/settings/BrewingSettings';
import { DataSettings } from '../components/settings/DataSettings';
import { InlineMessage } from '../components/ui/InlineMessage';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useAppSelector } from '../hooks/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const hasWriteFailed = useAppSelector(state => state.device.hasSettingsWriteFailed);
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      {hasWriteFailed && (
        <View style={styles.notice}>
          <InlineMessage>{t('settings.writeFailed')}</InlineMessage>
        </View>
      )}
      <ScreenBody>
        <AppearanceSettings />
        <BrewingSettings />
        <DataSettings />
        <AboutSettings />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
