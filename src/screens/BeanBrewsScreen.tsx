import { useTranslation } from 'react-i18next';

import { BeanSummary } from '../components/journal/BeanSummary';
import { BrewList } from '../components/journal/BrewList';
import { JournalEmptyState } from '../components/journal/JournalEmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useBeanEntries } from '../hooks/useBeanEntries';
import type { StackScreenProps } from '../navigation/routes';

export function BeanBrewsScreen({ route }: StackScreenProps<'BeanBrews'>) {
  const { t } = useTranslation();
  const { beanName } = route.params;
  const entries = useBeanEntries(beanName);
  return (
    <Screen>
      <ScreenHeader title={t('journal.beans.title')} />
      <BrewList
        entries={entries}
        isDateShown
        header={entries.length > 0 ? <BeanSummary beanName={beanName} entries={entries} /> : null}
        emptyState={
          <JournalEmptyState
            title={t('journal.beans.emptyTitle')}
            body={t('journal.beans.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
