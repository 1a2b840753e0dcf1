import { useTranslation } from 'react-i18next';

import { ArticleCard } from '../components/learn/ArticleCard';
import { SectionCard } from '../components/learn/SectionCard';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ARTICLE_IDS_BY_SECTION } from '../content/learn/articles';
import type { StackScreenProps } from '../navigation/routes';

export function LearnSectionScreen({ navigation, route }: StackScreenProps<'LearnSection'>) {
  const { t } = useTranslation();
  const { sectionId } = route.params;
  return (
    <Screen>
      <ScreenHeader title={t('learn.title')} />
      <ScreenBody>
        <SectionCard sectionId={sectionId} />
        {ARTICLE_IDS_BY_SECTION[sectionId].map(articleId => (
          <ArticleCard
            key={articleId}
            articleId={articleId}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}
