import { useTranslation } from 'react-i18next';

import type { BrewEntry } from '../../domain/brewEntry';
import { calculateStats } from '../../domain/journalStats';
import { useFormatters } from '../../hooks/useFormatters';
import { StatGrid } from '../ui/StatGrid';

/** The totals of a month or of a bag of beans. */
export function BrewStats({ entries }: { entries: BrewEntry[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatters();
  const { brewCount, averageRating, totalDoseG } = calculateStats(entries);
  return (
    <StatGrid
      stats={[
        { label: t('journal.figures.brews'), value: formatNumber(brewCount) },
        {
          label: t('journal.figures.averageRating'),
          value: averageRating === null ? t('journal.figures.none') : formatNumber(averageRating),
        },
        { label: t('journal.figures.coffeeUsed'), value: formatWeight(Math.round(totalDoseG)) },
      ]}
    />
  );
}
