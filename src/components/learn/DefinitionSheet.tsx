import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type GlossaryTermId, RELATED_TERM_IDS } from '../../content/learn/glossary';
import { useFormatters } from '../../hooks/useFormatters';
import { getGlossaryEntry } from '../../i18n/learnText';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipButton } from '../ui/ChipButton';
import { Sheet } from '../ui/Sheet';

interface DefinitionSheetProps {
  termId: GlossaryTermId;
  onSelectTerm(termId: GlossaryTermId): void;
  onClose(): void;
}

export function DefinitionSheet({ termId, onSelectTerm, onClose }: DefinitionSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { term, summary, definition } = getGlossaryEntry(termId, t, formatters);
  return (
    <Sheet title={term} onClose={onClose}>
      <AppText variant="bodyStrong" color="accent" style={styles.summary}>
        {summary}
      </AppText>
      <AppText variant="article">{definition}</AppText>
      <View style={styles.relatedTerms}>
        <AppText role="heading" variant="overline" color="onSurfaceVariant">
          {t('learn.glossary.relatedTerms')}
        </AppText>
        <View style={styles.chips}>
          {RELATED_TERM_IDS[termId].map(relatedId => {
            const label = t(`glossary.${relatedId}.term`);
            return (
              <ChipButton key={relatedId} label={label} onPress={() => onSelectTerm(relatedId)}>
                <Chip label={label} isFilled={false} />
              </ChipButton>
            );
          })}
        </View>
      </View>
      <Button variant="secondary" label={t('learn.glossary.dismiss')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -SPACING.sm },
  relatedTerms: { gap: SPACING.xs, marginTop: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
