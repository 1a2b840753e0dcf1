import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { findRecipe } from '../../../content/recipes';
import type { BrewDraft } from '../../../domain/brewDraft';
import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { getEntryTitle } from '../../../i18n/entryText';
import { ICON_SIZES, SPACING } from '../../../theme';
import { BrewerArtwork } from '../../artwork/BrewerArtwork';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { InlineMessage } from '../../ui/InlineMessage';
import { Touchable } from '../../ui/Touchable';
import { DateButton } from './DateButton';
import { FieldAnchor } from './FieldAnchor';
import { RecipeSheet } from './RecipeSheet';

const ARTWORK_SIZE = 56;

/** The brewer, recipe and date, each with its picker. */
export function BrewSummaryCard({ initialDraft }: { initialDraft: BrewDraft }) {
  const { t } = useTranslation();
  const { control, setValue } = useBrewFormContext();
  const [brewerId, recipeId] = useWatch({ control, name: ['brewerId', 'recipeId'] });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const hasLargeText = useHasLargeText();
  const hasArtwork = !useIsNarrowWindow() && !hasLargeText;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getEntryTitle({ brewerId, recipeId }, t);
  const subtitle =
    findRecipe(recipeId) === null ? t('logBrew.recipe.choose') : t(`brewers.${brewerId}.name`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <FieldAnchor name="date" style={styles.summary}>
      <Card style={[styles.card, hasArtwork && styles.cardWithArtwork]}>
        <Touchable
          label={t('logBrew.recipe.control', { selection: `${title}, ${subtitle}` })}
          onPress={openSheet}
          style={[styles.recipe, hasLargeText && styles.fullWidth]}
        >
          {hasArtwork && <BrewerArtwork brewerId={brewerId} size={ARTWORK_SIZE} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <View style={styles.subtitle}>
              <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
                {subtitle}
              </AppText>
              <Icon icon={ChevronDown} size={ICON_SIZES.small} color="onSurfaceVariant" />
            </View>
          </View>
        </Touchable>
        <DateButton date={dateField.value} onChange={date => setValue('date', date, USER_EDIT)} />
      </Card>
      {dateState.error?.message !== undefined && (
        <InlineMessage>{dateState.error.message}</InlineMessage>
      )}
      {isSheetOpen && (
        <RecipeSheet initialDraft={initialDraft} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  cardWithArtwork: { paddingLeft: SPACING.sm },
  recipe: {
    minHeight: ARTWORK_SIZE,
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
