import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ArticleId } from '../../content/learn/articles';
import type { GlossaryTermId } from '../../content/learn/glossary';
import { getReadingMinutes } from '../../domain/articleText';
import { getArticleText } from '../../i18n/learnText';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/SectionTitle';
import { TipCard } from '../ui/TipCard';
import { ArticleFigure } from './ArticleFigure';
import { InlineMarkup } from './InlineMarkup';

interface ArticleBodyProps {
  articleId: ArticleId;
  onSelectTerm(termId: GlossaryTermId): void;
}

export function ArticleBody({ articleId, onSelectTerm }: ArticleBodyProps) {
  const { t } = useTranslation();
  const article = getArticleText(articleId, t);

  const renderParagraph = (markup: string) => (
    <AppText key={markup} variant="article">
      <InlineMarkup markup={markup} onSelectTerm={onSelectTerm} />
    </AppText>
  );

  return (
    <View style={styles.article}>
      <View style={styles.header}>
        <AppText variant="overline" color="onSurfaceVariant">
          {t('learn.readingTime', { minutes: getReadingMinutes(article) })}
        </AppText>
        <AppText role="heading" variant="title">
          {article.title}
        </AppText>
        {renderParagraph(article.intro)}
      </View>
      <ArticleFigure articleId={articleId} />
      {article.chapters.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.chapter}>
          <SectionTitle>{heading}</SectionTitle>
          <View style={styles.paragraphs}>{paragraphs.map(renderParagraph)}</View>
        </View>
      ))}
      <TipCard overline={t('learn.tipTitle')}>
        <InlineMarkup markup={article.tip} onSelectTerm={onSelectTerm} />
      </TipCard>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.xl, marginBottom: SPACING.sm },
  header: { gap: SPACING.sm },
  chapter: { gap: SPACING.sm },
  paragraphs: { gap: SPACING.md },
});
