import { useTranslation } from 'react-i18next';

import { GLOSSARY_TERM_IDS } from '../../content/learn/glossary';
import { AppText } from '../ui/AppText';
import { LinkCard } from './LinkCard';

export function GlossaryCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <LinkCard
      title={t('learn.glossary.title')}
      summary={t('learn.glossary.termCount', { count: GLOSSARY_TERM_IDS.length })}
      badge={
        <AppText variant="cardTitle" allowFontScaling={false}>
          {t('learn.glossary.monogram')}
        </AppText>
      }
      badgeColor="surfaceContainerLowest"
      onPress={onPress}
    />
  );
}
