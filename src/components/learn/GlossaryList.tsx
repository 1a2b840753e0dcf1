import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { GlossaryTermId } from '../../content/learn/glossary';
import { groupByInitial, searchGlossary } from '../../domain/glossarySearch';
import { useGlossaryEntries } from '../../hooks/useGlossaryEntries';
import type { GlossaryEntry } from '../../i18n/learnText';
import { SPACING } from '../../theme';
import { SectionArtwork } from '../artwork/learn/SectionArtwork';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { useContentInsets } from '../ui/useContentInsets';
import { GlossaryRow } from './GlossaryRow';

/** Fills a tall phone. Each section's header and footer count as items. */
const INITIAL_ITEM_COUNT = 18;

interface GlossarySection {
  key: string;
  title?: string;
  data: GlossaryEntry[];
}

interface GlossaryListProps {
  query: string;
  onSelectTerm(termId: GlossaryTermId): void;
  onClearQuery(): void;
}

/** One section per letter or, during a search, the matching terms followed by the mentions. */
function buildSections(entries: GlossaryEntry[], query: string, t: TFunction): GlossarySection[] {
  if (query.trim() === '') {
    return groupByInitial(entries).map(group => ({
      key: group.initial,
      title: group.initial,
      data: group.entries,
    }));
  }
  const { termMatches, mentions } = searchGlossary(entries, query);
  return [
    { key: 'termMatches', data: termMatches },
    { key: 'mentions', title: t('learn.glossary.mentions'), data: mentions },
  ].filter(section => section.data.length > 0);
}

export function GlossaryList({ query, onSelectTerm, onClearQuery }: GlossaryListProps) {
  const { t } = useTranslation();
  const entries = useGlossaryEntries();
  const contentInsets = useContentInsets();
  return (
    <SectionList
      // A new query remounts the list, which scrolls it back to the best match.
      key={query}
      sections={buildSections(entries, query, t)}
      initialNumToRender={INITIAL_ITEM_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : (
          <AppText role="heading" variant="section" color="accent" style={styles.sectionTitle}>
            {section.title}
          </AppText>
        )
      }
      renderItem={({ item, index, section }) => (
        <GlossaryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={() => onSelectTerm(item.id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          renderArtwork={size => (
            <View style={{ width: size }}>
              <SectionArtwork sectionId="origins" />
            </View>
          )}
          title={t('learn.glossary.noResultTitle')}
          body={t('learn.glossary.noResultMessage')}
          action={{
            label: t('learn.glossary.showAllTerms'),
            variant: 'secondary',
            onPress: onClearQuery,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginBottom: SPACING.xs },
});
