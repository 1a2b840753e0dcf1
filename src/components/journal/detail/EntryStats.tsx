import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findRecipe } from '../../../content/recipes';
import type { BrewEntry } from '../../../domain/brewEntry';
import { getRatio } from '../../../domain/scaling';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDuration } from '../../../i18n/formatters';
import { SPACING } from '../../../theme';
import { type Stat, StatGrid } from '../../ui/StatGrid';

/** A longer grind setting gets a row of its own. */
const MAX_TILE_TEXT_LENGTH = 9;

/** The entry's parameters. Those that were left empty have no tile. */
export function EntryStats({ entry }: { entry: BrewEntry }) {
  const { t } = useTranslation();
  const { formatRatio, formatTemp, formatWeight } = useFormatters();
  const { iceG, tempC, totalSec, grindSetting } = entry;
  const recipe = findRecipe(entry.recipeId);
  const timeLabel =
    recipe === null || recipe.totalSec === totalSec
      ? t('common.fields.time')
      : t('journal.detail.plannedTime', { time: formatDuration(recipe.totalSec) });
  const grindStat = { label: t('common.fields.grindSetting'), value: grindSetting };
  const isGrindSettingLong = grindSetting.length > MAX_TILE_TEXT_LENGTH;

  const stats: Stat[] = [
    { label: t('common.fields.dose'), value: formatWeight(entry.doseG) },
    { label: t('common.fields.water'), value: formatWeight(entry.waterG) },
    iceG !== null && { label: t('common.fields.ice'), value: formatWeight(iceG) },
    { label: t('common.fields.ratio'), value: formatRatio(getRatio(entry)) },
    tempC !== null && { label: t('common.fields.temp'), value: formatTemp(tempC) },
    totalSec !== null && { label: timeLabel, value: formatDuration(totalSec) },
    grindSetting !== '' && !isGrindSettingLong && grindStat,
  ].filter(stat => stat !== false);
  const columnCount = stats.length === 4 ? 2 : 3;

  return (
    <View style={styles.rows}>
      <StatGrid stats={stats} columnCount={columnCount} />
      {isGrindSettingLong && <StatGrid stats={[grindStat]} />}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
