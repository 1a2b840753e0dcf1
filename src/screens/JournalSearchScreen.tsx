import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalLoadState } from '../components/journal/JournalLoadState';
import { SearchResults } from '../components/journal/SearchResults';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SearchField } from '../components/ui/SearchField';
import { useAppSelector } from '../hooks/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../theme';

export function JournalSearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The results render in the background, so that they delay neither opening nor typing.
  const deferredQuery = useDeferredValue<string | null>(query, null);
  const isLoaded = useAppSelector(state => state.journal.status === 'loaded');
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
      {!isLoaded && (
        <ScreenBody>
          <JournalLoadState />
        </ScreenBody>
      )}
      {isLoaded && deferredQuery !== null && (
        <SearchResults query={deferredQuery} onChangeQuery={setQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
