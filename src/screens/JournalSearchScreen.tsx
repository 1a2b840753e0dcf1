import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';

export function JournalSearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('journal.title')} />
    </Screen>
  );
}
