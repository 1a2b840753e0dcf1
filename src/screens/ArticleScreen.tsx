import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleBody } from '../components/learn/ArticleBody';
import { ArticleCard } from '../components/learn/ArticleCard';
import { DefinitionSheet } from '../components/learn/DefinitionSheet';
import { GlossaryCard } from '../components/learn/GlossaryCard';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionTitle } from '../components/ui/SectionTitle';
import { getArticleSectionId, getNextArticleId } from '../content/learn/articles';
import type { GlossaryTermId } from '../content/learn/glossary';
import type { StackScreenProps } from '../navigation/routes';

export function ArticleScreen({ navigation, route }: StackScreenProps<'Article'>) {
  const { t } = useTranslation();
  const [openTermId, setOpenTermId] = useState<GlossaryTermId | null>(null);
  const { articleId } = route.params;
  const nextArticleId = getNextArticleId(articleId);
  return (
    <Screen>
      <ScreenHeader title={t(`learn.sections.${getArticleSectionId(articleId)}.title`)} />
      <ScreenBody>
        <ArticleBody articleId={articleId} onSelectTerm={setOpenTermId} />
        <SectionTitle>{t('learn.readNext')}</SectionTitle>
        {nextArticleId === undefined ? (
          <GlossaryCard onPress={() => navigation.replace('Glossary')} />
        ) : (
          <ArticleCard
            articleId={nextArticleId}
            onPress={() => navigation.replace('Article', { articleId: nextArticleId })}
          />
        )}
      </ScreenBody>
      {openTermId !== null && (
        <DefinitionSheet
          termId={openTermId}
          onSelectTerm={setOpenTermId}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </Screen>
  );
}
