import Bean from 'lucide-react-native/icons/bean';
import Droplet from 'lucide-react-native/icons/droplet';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBrewResult } from '../../domain/brewProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatters';
import { getDoneHint } from '../../i18n/stepText';
import type { CurrentBrew } from '../../store/timer/timerSelectors';
import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../theme';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { StatGrid } from '../ui/StatGrid';
import { useIsCompactTimer } from './useIsCompactTimer';

export function DoneView({ currentBrew: { brew, recipe } }: { currentBrew: CurrentBrew }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const discSize = useIsCompactTimer() ? 200 : 290;
  const { brewedSec, pouredG } = getBrewResult(brew, recipe);
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.content}>
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <BrewerArtwork
              brewerId={recipe.brewerId}
              size={discSize * 0.76}
              fillLevel={1}
              dripperLevel={0}
            />
          </View>
          <View>
            <AppText role="heading" variant="instruction" align="center">
              {t('timer.done.title')}
            </AppText>
            <AppText variant="article" color="onSurfaceVariant" align="center">
              {getDoneHint(recipe, t)}
            </AppText>
          </View>
          <StatGrid
            stats={[
              {
                icon: Bean,
                label: t('common.fields.dose'),
                value: formatters.formatWeight(recipe.doseG),
              },
              {
                icon: Droplet,
                label: t('common.fields.water'),
                value: formatters.formatWeight(pouredG),
              },
              { icon: Timer, label: t('common.fields.time'), value: formatDuration(brewedSec) },
            ]}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
    disc: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.secondaryContainer,
    },
  });
