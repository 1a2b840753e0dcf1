import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATIO_RANGE, TEMP_RANGE_C } from '../../domain/limits';
import type { Recipe } from '../../domain/recipe';
import { type BrewParameters, getChosenRatio } from '../../domain/scaling';
import { toCelsius, toDisplayTemp } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { useChangeAnnouncement } from '../ui/announcements';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { Stepper, type StepperProps } from './Stepper';

const RATIO_INCREMENT = 0.5;

function StepperRow({
  label,
  valueText,
  ...stepperProps
}: StepperProps & { label: string; valueText: string }) {
  const hasLargeText = useHasLargeText();
  useChangeAnnouncement(valueText);

  return (
    <View style={!hasLargeText && styles.stepperRow}>
      <AppText>{label}</AppText>
      <Stepper {...stepperProps}>
        <AppText variant="stat" align="center" style={styles.stepperValue}>
          {valueText}
        </AppText>
      </Stepper>
    </View>
  );
}

interface AdjustmentsCardProps {
  /** The bundled recipe, before scaling. */
  recipe: Recipe;
  parameters: BrewParameters;
  lastGrindSetting: string;
  grindSettingError: string | undefined;
  onChange(changes: Partial<BrewParameters>): void;
}

/** The ratio, temperature and grind setting, collapsed until the user opens them. */
export function AdjustmentsCard({
  recipe,
  parameters,
  lastGrindSetting,
  grindSettingError,
  onChange,
}: AdjustmentsCardProps) {
  const { t } = useTranslation();
  const { tempUnit, formatRatio, formatTemp } = useFormatters();
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || grindSettingError !== undefined;
  const ratio = getChosenRatio(recipe, parameters);
  const isChanged = parameters.ratio !== null || parameters.tempC !== recipe.tempC;
  const summary = t(isChanged ? 'recipeDetail.adjust.changed' : 'recipeDetail.adjust.summary');

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${t('recipeDetail.adjust.title')}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.headerText}>
          <AppText variant="bodyStrong">{t('recipeDetail.adjust.title')}</AppText>
          <AppText variant="secondary" color={isChanged ? 'accent' : 'onSurfaceVariant'}>
            {summary}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <View style={styles.controls}>
          <StepperRow
            label={t('common.fields.ratio')}
            field={t('common.fields.ratio')}
            valueText={formatRatio(ratio)}
            value={ratio}
            increment={RATIO_INCREMENT}
            range={RATIO_RANGE}
            onChange={newRatio => onChange({ ratio: newRatio })}
          />
          <StepperRow
            label={t('common.fields.tempShort')}
            field={t('common.fields.temp')}
            valueText={formatTemp(parameters.tempC)}
            value={toDisplayTemp(parameters.tempC, tempUnit)}
            increment={1}
            range={{
              min: toDisplayTemp(TEMP_RANGE_C.min, tempUnit),
              max: toDisplayTemp(TEMP_RANGE_C.max, tempUnit),
            }}
            onChange={temp =>
              onChange({
                tempC:
                  temp === toDisplayTemp(recipe.tempC, tempUnit)
                    ? recipe.tempC
                    : toCelsius(temp, tempUnit),
              })
            }
          />
          <TextField
            label={t('common.fields.grindSetting')}
            placeholder={lastGrindSetting || t('recipeDetail.adjust.grindPlaceholder')}
            value={parameters.grindSetting}
            errorMessage={grindSettingError}
            onChangeText={grindSetting => onChange({ grindSetting })}
          />
          {(isChanged || parameters.grindSetting !== '') && (
            <Button
              variant="text"
              icon={RotateCcw}
              label={t('recipeDetail.adjust.reset')}
              onPress={() => onChange({ ratio: null, tempC: recipe.tempC, grindSetting: '' })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  headerText: { flex: 1 },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  stepperRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepperValue: { minWidth: 76, paddingHorizontal: SPACING.xs },
});
