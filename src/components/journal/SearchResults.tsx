import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalSearch } from '../../hooks/useJournalSearch';
import { AppText } from '../ui/AppText';
import { BrewList } from './BrewList';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalLoadState } from './JournalLoadState';

interface SearchResultsProps {
  query: string;
  onChangeQuery(query: string): void;
}

export const SearchResults = memo(function SearchResults({
  query,
  onChangeQuery,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const { terms, matches } = useJournalSearch(query);
  const entries = matches ?? [];

  function renderEmptyState() {
    if (matches === null) {
      return <JournalLoadState />;
    }
    if (terms.length === 0) {
      return (
        <JournalEmptyState
          title={t('journal.search.emptyTitle')}
          body={t('journal.search.emptyBody')}
        />
      );
    }
    return (
      <JournalEmptyState
        title={t('journal.search.noMatchTitle')}
        body={t('journal.search.noMatchBody')}
        action={{
          label: t('journal.search.showAll'),
          variant: 'secondary',
          onPress: () => onChangeQuery(''),
        }}
      />
    );
  }

  const countLabel = (
    <AppText aria-live="polite" variant="overline" color="onSurfaceVariant">
      {t('journal.brewCount', { count: entries.length })}
    </AppText>
  );

  return (
    <BrewList
      entries={entries}
      isDateShown
      searchTerms={terms}
      scrollResetKey={query}
      header={entries.length > 0 ? countLabel : null}
      emptyState={renderEmptyState()}
    />
  );
});
