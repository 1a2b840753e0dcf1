import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DOSE_RANGE_G } from '../../domain/limits';
import type { Recipe } from '../../domain/recipe';
import { estimateBeverageG } from '../../domain/scaling';
import { toDisplayWeight, toDisplayWeightRange } from '../../domain/units';
import type { DoseField } from '../../hooks/useBrewParameters';
import { useFormatters } from '../../hooks/useFormatters';
import { type AppTheme, SPACING, TOUCH_TARGET, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Card } from '../ui/Card';
import { InlineMessage } from '../ui/InlineMessage';
import { Stepper } from './Stepper';

const DOSE_INCREMENTS = { g: 1, oz: 0.1 };
const MAX_DOSE_TEXT_LENGTH = 5;

const SERVING_SIZES = [
  { name: 'smallCup', maxG: 190 },
  { name: 'mug', maxG: 290 },
  { name: 'largeMug', maxG: 390 },
] as const;

export function DoseCard({ scaledRecipe, field }: { scaledRecipe: Recipe; field: DoseField }) {
  const { t } = useTranslation();
  const { weightUnit, weightSymbol, formatWeight } = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const beverageG = estimateBeverageG(scaledRecipe);
  const servingSize = SERVING_SIZES.find(({ maxG }) => beverageG <= maxG)?.name ?? 'shared';
  return (
    <>
      <Card shape="hero" color="primaryContainer" style={styles.card}>
        <AppText aria-hidden variant="overline" color="onPrimaryContainer" align="center">
          {t('common.fields.dose')}
        </AppText>
        <Stepper
          field={t('common.fields.dose')}
          value={toDisplayWeight(scaledRecipe.doseG, weightUnit)}
          increment={DOSE_INCREMENTS[weightUnit]}
          range={toDisplayWeightRange(DOSE_RANGE_G, weightUnit)}
          onChange={field.setDose}
        >
          <View style={styles.value}>
            <View style={styles.inputBox}>
              {/* A text field does not fit its content, so a hidden copy of the text sizes it. */}
              <AppText aria-hidden variant="dose" style={styles.sizingText}>
                {field.text}
              </AppText>
              <AppTextInput
                label={t('common.fields.dose')}
                accessibilityHint={field.errorMessage ?? weightSymbol}
                variant="dose"
                inputMode="decimal"
                maxLength={MAX_DOSE_TEXT_LENGTH}
                selectTextOnFocus
                value={field.text}
                onChangeText={field.changeText}
                style={styles.input}
              />
            </View>
            <AppText aria-hidden variant="lead" maxFontSizeMultiplier={1} style={styles.unit}>
              {weightSymbol}
            </AppText>
          </View>
        </Stepper>
        <AppText variant="secondary" color="onPrimaryContainer" align="center" style={styles.yield}>
          {t(`recipeDetail.yield.${servingSize}`, { weight: formatWeight(beverageG) })}
        </AppText>
      </Card>
      {field.errorMessage !== undefined && <InlineMessage>{field.errorMessage}</InlineMessage>}
    </>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.lg },
    value: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xxs },
    inputBox: {
      minWidth: TOUCH_TARGET,
      minHeight: 54,
      borderBottomWidth: 2,
      borderBottomColor: colors.track,
    },
    sizingText: { opacity: 0, paddingHorizontal: SPACING.xxs },
    input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
    unit: { marginBottom: SPACING.sm },
    yield: { marginTop: SPACING.sm },
  });
