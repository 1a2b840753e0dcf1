import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrewEntry } from '../../domain/brewEntry';
import { findBestEntry } from '../../domain/journalStats';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/SectionTitle';
import { BrewRow } from './BrewRow';
import { BrewStats } from './BrewStats';

/** The heading of a list of `entries` of the same beans, which are sorted newest first. */
export function BeanSummary({ beanName, entries }: { beanName: string; entries: BrewEntry[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const bestEntry = findBestEntry(entries);
  const [first, last] = [entries.at(-1), entries.at(0)].map(
    entry => entry && formatDate(entry.date, 'medium'),
  );
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {beanName}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {first === last ? last : t('journal.beans.dateRange', { first, last })}
        </AppText>
      </View>
      <BrewStats entries={entries} />
      {bestEntry && (
        <>
          <SectionTitle>{t('journal.beans.bestBrew')}</SectionTitle>
          <BrewRow entry={bestEntry} isDateShown />
        </>
      )}
      <SectionTitle>{t('journal.beans.allBrews')}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
