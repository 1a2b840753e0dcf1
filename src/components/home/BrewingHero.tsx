import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStepRange } from '../../domain/brewProgress';
import { useAnimatedElapsedMs } from '../../hooks/useAnimatedElapsedMs';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStepDisplay } from '../../hooks/useStepDisplay';
import { joinDetails } from '../../i18n/formatters';
import type { CurrentBrew } from '../../store/timer/timerSelectors';
import { SPACING, STEP_COLORS } from '../../theme';
import { ProgressBar } from '../timer/ProgressBar';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { HERO_MIN_HEIGHT } from './HeroCard';

export function BrewingHero({ currentBrew }: { currentBrew: CurrentBrew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { progress, tone, title, countdown, nextStepText } = useStepDisplay(currentBrew);
  const elapsedMs = useAnimatedElapsedMs(currentBrew, progress.step?.index);
  const { container, indicator } = STEP_COLORS[tone];
  const overline = joinDetails([
    t('home.hero.brewing'),
    t(`recipes.${currentBrew.recipe.id}.name`),
  ]);
  return (
    <PressableCard
      shape="hero"
      color={container === 'background' ? 'surfaceContainerHigh' : container}
      label={`${overline}, ${title}`}
      onPress={() => navigation.navigate('BrewTimer')}
      style={styles.card}
    >
      <AppText variant="overline" color={tone === 'paused' ? 'onSurfaceVariant' : indicator}>
        {overline}
      </AppText>
      <View style={styles.row}>
        <AppText variant={isNarrowWindow ? 'section' : 'title'} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="figure">{countdown}</AppText>
      </View>
      <ProgressBar {...getStepRange(progress)} elapsedMs={elapsedMs} color={indicator} />
      <AppText variant="secondary">{t('timer.nextStep', { step: nextStepText })}</AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: HERO_MIN_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
