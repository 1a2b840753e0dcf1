import { useTranslation } from 'react-i18next';

import { GlossaryCard } from '../components/learn/GlossaryCard';
import { SectionCard } from '../components/learn/SectionCard';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { TabHeader } from '../components/ui/TabHeader';
import { LEARN_SECTION_IDS } from '../content/learn/articles';
import type { TabScreenProps } from '../navigation/routes';

export function LearnScreen({ navigation }: TabScreenProps<'Learn'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <TabHeader title={t('learn.title')} subtitle={t('learn.subtitle')} />
        {LEARN_SECTION_IDS.map(sectionId => (
          <SectionCard
            key={sectionId}
            sectionId={sectionId}
            onPress={() => navigation.navigate('LearnSection', { sectionId })}
          />
        ))}
        <GlossaryCard onPress={() => navigation.navigate('Glossary')} />
      </ScreenBody>
    </Screen>
  );
}
