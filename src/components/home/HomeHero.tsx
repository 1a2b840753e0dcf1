import { isBrewInProgress } from '../../domain/activeBrew';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectRepeatableEntry } from '../../store/journal/journalSelectors';
import { selectCurrentBrew } from '../../store/timer/timerSelectors';
import { BrewingHero } from './BrewingHero';
import { LoadingHero } from './LoadingHero';
import { RecipeHero } from './RecipeHero';
import { UnloggedBrewHero } from './UnloggedBrewHero';

export function HomeHero() {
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
    return <LoadingHero />;
  }
  return <RecipeHero entry={repeatableEntry} />;
}
