import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { getBrewResult } from '../../domain/brewProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import type { CurrentBrew } from '../../store/timer/timerSelectors';
import { HeroCard } from './HeroCard';

export function UnloggedBrewHero({ currentBrew: { brew, recipe } }: { currentBrew: CurrentBrew }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { brewedSec, pouredG } = getBrewResult(brew, recipe);
  const outcomeKey = brew.state === 'finished' ? 'home.hero.finished' : 'home.hero.stopped';
  const openLogBrew = () => navigation.navigate('LogBrew', { mode: 'timer' });
  return (
    <HeroCard
      overline={t('home.hero.unlogged')}
      title={t(`recipes.${recipe.id}.name`)}
      details={joinDetails([
        formatters.formatWeight(recipe.doseG),
        formatters.formatWeight(pouredG),
      ])}
      notes={[t(outcomeKey, { time: formatDuration(brewedSec) })]}
      onPress={openLogBrew}
      action={{ icon: NotebookPen, label: t('timer.stop.log'), onPress: openLogBrew }}
    />
  );
}
