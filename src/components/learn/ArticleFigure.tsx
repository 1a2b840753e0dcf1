import { type ComponentType, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ArticleId } from '../../content/learn/articles';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { AltitudeChart } from './figures/AltitudeChart';
import { BagLabel } from './figures/BagLabel';
import { ParticleChart } from './figures/ParticleChart';
import { ProcessDiagram } from './figures/ProcessDiagram';
import { BrewTempChart, GrindSizeChart, RestingChart } from './figures/rangeFigures';
import { RoastScale } from './figures/RoastScale';
import { GrindOutcomeTable, RoastLevelTable } from './figures/tableFigures';
import { TasteCompass } from './figures/TasteCompass';
import { VarietyTree } from './figures/VarietyTree';

const FIGURES: Record<ArticleId, ComponentType> = {
  growingRegions: AltitudeChart,
  varieties: VarietyTree,
  processing: ProcessDiagram,
  readingTheBag: BagLabel,
  roastStages: RoastScale,
  roastLevels: RoastLevelTable,
  brewingByRoast: BrewTempChart,
  restingAndStorage: RestingChart,
  grindAndTaste: GrindOutcomeTable,
  grindByBrewer: GrindSizeChart,
  grinders: ParticleChart,
  dialingIn: TasteCompass,
};

export const ArticleFigure = memo(function ArticleFigure({ articleId }: { articleId: ArticleId }) {
  const { t } = useTranslation();
  const Figure = FIGURES[articleId];
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{t(`articles.${articleId}.figureTitle`)}</AppText>
      <Figure />
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`articles.${articleId}.figureCaption`)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
