import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
    </Screen>
  );
}
