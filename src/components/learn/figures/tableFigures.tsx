import { useTranslation } from 'react-i18next';

import {
  GRIND_OUTCOMES,
  type GrindOutcome,
  ROAST_END_TEMPS_C,
  ROAST_LEVELS,
} from '../../../content/learn/figures';
import { useFormatters } from '../../../hooks/useFormatters';
import { Bean } from '../../artwork/learn/Bean';
import { GroundsSample } from '../../artwork/learn/GroundsSample';
import { ComparisonTable } from './ComparisonTable';

const GRIND_ROW_IDS = ['drawdown', 'taste', 'nextBrew'] as const;
const PARTICLE_COUNTS = { tooCoarse: 12, balanced: 40, tooFine: 130 };

export function RoastLevelTable() {
  const { t } = useTranslation();
  const { formatTemp } = useFormatters();
  return (
    <ComparisonTable
      columnIds={ROAST_LEVELS}
      getTitle={level => t(`learn.figures.roastColors.${level}`)}
      renderArtwork={level => <Bean color={level} />}
      rows={[
        {
          label: t('learn.figures.roastTable.endTemp'),
          getCell: level => formatTemp(ROAST_END_TEMPS_C[level]),
        },
        {
          label: t('learn.figures.roastTable.weightLoss.label'),
          getCell: level => t(`learn.figures.roastTable.weightLoss.${level}`),
        },
        {
          label: t('learn.figures.roastTable.taste.label'),
          getCell: level => t(`learn.figures.roastTable.taste.${level}`),
        },
      ]}
    />
  );
}

export function GrindOutcomeTable() {
  const { t } = useTranslation();
  return (
    <ComparisonTable
      columnIds={GRIND_OUTCOMES}
      getTitle={outcome => t(`learn.figures.grindTable.columns.${outcome}`)}
      renderArtwork={outcome => <GroundsSample particleCount={PARTICLE_COUNTS[outcome]} />}
      rows={GRIND_ROW_IDS.map(rowId => ({
        label: t(`learn.figures.grindTable.${rowId}.label`),
        getCell: (outcome: GrindOutcome) => t(`learn.figures.grindTable.${rowId}.${outcome}`),
      }))}
    />
  );
}
