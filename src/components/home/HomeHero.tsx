import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isBrewInProgress } from '../../domain/activeBrew';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectRepeatableEntry } from '../../store/journal/journalSelectors';
import { selectCurrentBrew } from '../../store/timer/timerSelectors';
import { useAppTheme } from '../../theme';
import { Card } from '../ui/Card';
import { BrewingHero } from './BrewingHero';
import { HERO_MIN_HEIGHT } from './HeroCard';
import { RecipeHero } from './RecipeHero';
import { UnloggedBrewHero } from './UnloggedBrewHero';

export function HomeHero() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const currentBrew = useAppSelector(selectCurrentBrew);
  const repeatableEntry = useAppSelector(selectRepeatableEntry);
  const isJournalLoading = useAppSelector(state => state.journal.status === 'loading');

  if (currentBrew !== null) {
    return isBrewInProgress(currentBrew.brew) ? (
      <BrewingHero currentBrew={currentBrew} />
    ) : (
      <UnloggedBrewHero currentBrew={currentBrew} />
    );
  }
  if (repeatableEntry === null && isJournalLoading) {
    return (
      <Card shape="hero" color="primaryContainer" style={styles.loadingCard}>
        <ActivityIndicator aria-label={t('home.hero.loading')} color={colors.onPrimaryContainer} />
      </Card>
    );
  }
  return <RecipeHero entry={repeatableEntry} />;
}

const styles = StyleSheet.create({
  loadingCard: { minHeight: HERO_MIN_HEIGHT, justifyContent: 'center' },
});
