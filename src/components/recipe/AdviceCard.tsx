import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ArticleId } from '../../content/learn/articles';
import type { Adjustment, BrewChange } from '../../domain/advice';
import { useFormatters } from '../../hooks/useFormatters';
import { describeChange } from '../../i18n/entryText';
import { type TipAction, TipCard } from '../ui/TipCard';

const ARTICLE_BY_CHANGE = {
  grindFiner: 'grindAndTaste',
  grindCoarser: 'grindAndTaste',
  pourEvenly: 'dialingIn',
  agitateLess: 'dialingIn',
  dilute: 'dialingIn',
  changeRatio: 'dialingIn',
  lowerTemp: 'brewingByRoast',
} as const satisfies Record<BrewChange['kind'], ArticleId>;

interface AdviceCardProps {
  adjustment: Adjustment;
  overline: string;
  /** Replaces the link to the article that explains the change. */
  action?: TipAction;
}

export function AdviceCard({ adjustment, overline, action }: AdviceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const articleId = ARTICLE_BY_CHANGE[adjustment.change.kind];
  const articleAction = {
    label: t(`advice.articles.${articleId}`),
    onPress: () => navigation.navigate('Article', { articleId }),
  };
  return (
    <TipCard
      overline={overline}
      title={describeChange(adjustment.change, t, formatters)}
      action={action ?? articleAction}
    >
      {t(`advice.symptom.${adjustment.symptom}.reason`)}
    </TipCard>
  );
}
