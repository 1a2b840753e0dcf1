import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEntrySheet } from '../components/journal/detail/DeleteEntrySheet';
import { EntryDetail } from '../components/journal/detail/EntryDetail';
import { JournalEmptyState } from '../components/journal/JournalEmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import type { BrewEntry } from '../domain/brewEntry';
import { useAppSelector } from '../hooks/storeHooks';
import type { StackScreenProps } from '../navigation/routes';
import { selectEntry } from '../store/journal/journalSelectors';

export function BrewDetailScreen({ navigation, route }: StackScreenProps<'BrewDetail'>) {
  const { t } = useTranslation();
  const storedEntry = useAppSelector(state => selectEntry(state, route.params.entryId));
  // Also keeps a deleted entry visible while the screen slides away.
  const [entryToDelete, setEntryToDelete] = useState<BrewEntry | null>(null);
  const entry = storedEntry ?? entryToDelete;
  const isDeleted = entryToDelete !== null && storedEntry === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  // The list of its beans can open the same entry again, and it can be deleted there.
  if (entry === null) {
    return (
      <Screen>
        <ScreenHeader />
        <ScreenBody>
          <JournalEmptyState
            title={t('journal.detail.missingTitle')}
            body={t('journal.detail.missingBody')}
          />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <EntryDetail entry={entry} onDelete={() => setEntryToDelete(entry)} />
      {entryToDelete !== null && !isDeleted && (
        <DeleteEntrySheet entryId={entry.id} onClose={() => setEntryToDelete(null)} />
      )}
    </Screen>
  );
}
