import Droplet from 'lucide-react-native/icons/droplet';
import Scale from 'lucide-react-native/icons/scale';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '../../domain/recipe';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatters';
import { StatGrid } from '../ui/StatGrid';

export function RecipeStats({ scaledRecipe, ratio }: { scaledRecipe: Recipe; ratio: number }) {
  const { t } = useTranslation();
  const { formatWeight, formatRatio, formatTemp } = useFormatters();
  const { waterG, iceG, tempC, totalSec } = scaledRecipe;
  const iceStats =
    iceG === undefined
      ? []
      : [{ icon: Snowflake, label: t('common.fields.ice'), value: formatWeight(iceG) }];
  return (
    <StatGrid
      columnCount={iceG === undefined ? 4 : 3}
      stats={[
        { icon: Droplet, label: t('common.fields.water'), value: formatWeight(waterG) },
        ...iceStats,
        { icon: Scale, label: t('common.fields.ratio'), value: formatRatio(ratio) },
        { icon: Thermometer, label: t('common.fields.tempShort'), value: formatTemp(tempC) },
        { icon: Timer, label: t('common.fields.time'), value: formatDuration(totalSec) },
      ]}
    />
  );
}
