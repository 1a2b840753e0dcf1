import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ARTICLE_IDS_BY_SECTION, type LearnSectionId } from '../../content/learn/articles';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { SectionArtwork } from '../artwork/learn/SectionArtwork';
import { AppText } from '../ui/AppText';
import { Card, PressableCard } from '../ui/Card';
import { SECTION_COLORS } from './sectionColors';

interface SectionCardProps {
  sectionId: LearnSectionId;
  /** Without it, the card is the heading of the section's own screen. */
  onPress?(): void;
}

export function SectionCard({ sectionId, onPress }: SectionCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const title = t(`learn.sections.${sectionId}.title`);
  const summary = t(`learn.sections.${sectionId}.summary`);
  const articleCount = t('learn.articleCount', { count: ARTICLE_IDS_BY_SECTION[sectionId].length });
  const cardProps = {
    shape: 'hero',
    color: SECTION_COLORS[sectionId].container,
    style: styles.card,
  } as const;

  const content = (
    <>
      <View style={styles.text}>
        <AppText role={onPress ? undefined : 'heading'} variant="section">
          {title}
        </AppText>
        <AppText variant="secondary">{summary}</AppText>
        <AppText
          variant="overline"
          color={SECTION_COLORS[sectionId].content}
          style={styles.articleCount}
        >
          {articleCount}
        </AppText>
      </View>
      {!hasLargeText && (
        <View style={styles.artwork}>
          <SectionArtwork sectionId={sectionId} />
        </View>
      )}
    </>
  );

  return onPress ? (
    <PressableCard {...cardProps} label={`${title}. ${summary}. ${articleCount}`} onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card {...cardProps}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.xs },
  articleCount: { marginTop: SPACING.xs },
  artwork: { width: '38%', maxWidth: 136 },
});
