import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findRecipe } from '../../../content/recipes';
import type { BrewDraft } from '../../../domain/brewDraft';
import { parseDuration } from '../../../domain/durationInput';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useBrewFormContext } from '../../../hooks/useBrewForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useRecipeFigures } from '../../../hooks/useRecipeFigures';
import { formatDuration } from '../../../i18n/formatters';
import { selectLastGrindSetting } from '../../../store/journal/journalSelectors';
import { SPACING } from '../../../theme';
import { FigureField } from './FigureField';
import { FreeTextField } from './FreeTextField';

/** Shows how `text` was read: `312` becomes `3:12`. */
function normalizeDuration(text: string): string {
  const { totalSec } = parseDuration(text);
  return totalSec === null ? text : formatDuration(totalSec);
}

export function DetailFields({ initialDraft }: { initialDraft: BrewDraft }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { control } = useBrewFormContext();
  const [recipeId, iceInput] = useWatch({ control, name: ['recipeId', 'iceG'] });
  const lastGrindSetting = useAppSelector(state =>
    recipeId === null ? '' : selectLastGrindSetting(state, recipeId),
  );
  const { rescaleFigures } = useRecipeFigures(initialDraft);
  const cellStyle = useHasLargeText() ? styles.fullCell : styles.halfCell;
  const hasIce = iceInput !== null || findRecipe(recipeId)?.iceG !== undefined;
  const weightProps = {
    suffix: formatters.weightSymbol,
    formatValue: formatters.formatWeightValue,
  };

  return (
    <View style={styles.grid}>
      <View style={cellStyle}>
        <FigureField
          name="doseG"
          label={t('common.fields.dose')}
          onEdit={rescaleFigures}
          {...weightProps}
        />
      </View>
      <View style={cellStyle}>
        <FigureField name="waterG" label={t('common.fields.water')} {...weightProps} />
      </View>
      {hasIce && (
        <View style={cellStyle}>
          <FigureField name="iceG" label={t('common.fields.ice')} {...weightProps} />
        </View>
      )}
      <View style={cellStyle}>
        <FigureField
          name="tempC"
          label={t('common.fields.temp')}
          suffix={formatters.tempSymbol}
          formatValue={formatters.formatTempValue}
        />
      </View>
      <View style={cellStyle}>
        <FreeTextField
          name="grindSetting"
          label={t('common.fields.grindSetting')}
          placeholder={
            lastGrindSetting && t('logBrew.details.lastGrindSetting', { setting: lastGrindSetting })
          }
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
      <View style={cellStyle}>
        <FigureField
          name="totalSec"
          label={t('logBrew.time.label')}
          placeholder={t('logBrew.time.placeholder')}
          formatValue={formatDuration}
          normalizeText={normalizeDuration}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
});
