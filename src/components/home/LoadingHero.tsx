import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../theme';
import { Card } from '../ui/Card';
import { HERO_ACTION_SIZE, HERO_MIN_HEIGHT } from './HeroCard';

const LINE_SIZES = [
  { width: '35%', height: 10 },
  { width: '85%', height: 20 },
  { width: '65%', height: 12 },
] as const;

/** The skeleton of `HeroCard`. */
export function LoadingHero() {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);

  return (
    <View accessible role="progressbar" aria-label={t('home.hero.loading')}>
      <Card shape="hero" color="primaryContainer" style={styles.card}>
        <View style={styles.lines}>
          {LINE_SIZES.map(size => (
            <View key={size.width} style={[styles.shape, size]} />
          ))}
        </View>
        <View style={[styles.shape, styles.action]} />
      </Card>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { minHeight: HERO_MIN_HEIGHT, flexDirection: 'row', alignItems: 'center' },
    lines: { flex: 1, gap: SPACING.md },
    shape: { borderRadius: RADII.pill, backgroundColor: colors.overlay },
    action: { width: HERO_ACTION_SIZE, height: HERO_ACTION_SIZE },
  });
