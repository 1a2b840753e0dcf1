import { useTranslation } from 'react-i18next';

import type { BrewEntry } from '../../domain/brewEntry';
import { AppText } from '../ui/AppText';
import { BrewList } from './BrewList';
import { JournalEmptyState } from './JournalEmptyState';

interface SearchResultsProps {
  terms: string[];
  matches: BrewEntry[];
  onClearQuery(): void;
}

export function SearchResults({ terms, matches, onClearQuery }: SearchResultsProps) {
  const { t } = useTranslation();
  const matchCount = (
    <AppText aria-live="polite" variant="overline" color="onSurfaceVariant">
      {t('journal.brewCount', { count: matches.length })}
    </AppText>
  );
  const emptyState =
    terms.length === 0 ? (
      <JournalEmptyState
        title={t('journal.search.emptyTitle')}
        body={t('journal.search.emptyBody')}
      />
    ) : (
      <JournalEmptyState
        title={t('journal.search.noMatchTitle')}
        body={t('journal.search.noMatchBody')}
        action={{ label: t('journal.search.showAll'), variant: 'secondary', onPress: onClearQuery }}
      />
    );
  return (
    <BrewList
      entries={matches}
      isDateShown
      searchTerms={terms}
      scrollResetKey={terms.join(' ')}
      header={matches.length > 0 ? matchCount : null}
      emptyState={emptyState}
    />
  );
}
