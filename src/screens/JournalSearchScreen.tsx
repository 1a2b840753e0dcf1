import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalLoadState } from '../components/journal/JournalLoadState';
import { SearchResults } from '../components/journal/SearchResults';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SearchField } from '../components/ui/SearchField';
import { useJournalSearch } from '../hooks/useJournalSearch';
import { SCREEN_MARGIN, SPACING } from '../theme';

export function JournalSearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const result = useJournalSearch(query);
  return (
    <Screen>
      <ScreenHeader title={t('journal.search.title')} />
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('journal.search.field')}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      {result === null ? (
        <ScreenBody>
          <JournalLoadState />
        </ScreenBody>
      ) : (
        <SearchResults {...result} onClearQuery={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
