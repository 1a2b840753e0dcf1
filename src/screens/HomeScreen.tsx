import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { BrewerGrid } from '../components/home/BrewerGrid';
import { HomeHero } from '../components/home/HomeHero';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { SectionTitle } from '../components/ui/SectionTitle';
import { TabHeader } from '../components/ui/TabHeader';
import { useAppSelector } from '../hooks/storeHooks';
import { useFormatters } from '../hooks/useFormatters';
import { useToday } from '../hooks/useToday';
import type { TabScreenProps } from '../navigation/routes';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const dayPeriod = useAppSelector(state => getDayPeriod(state.device.hour));
  const brewId = useAppSelector(state => state.timer.brew?.id);
  const scrollRef = useRef<ScrollView>(null);

  // The hero card is the way back to a hidden timer, so a new brew scrolls it into view.
  useEffect(() => {
    if (brewId !== undefined) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [brewId]);
  return (
    <Screen>
      <ScreenBody scrollRef={scrollRef}>
        <TabHeader
          title={t(`home.greeting.${dayPeriod}`)}
          subtitle={formatDate(today, 'weekdayMonthDay')}
        >
          <IconButton
            variant="tonal"
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
        <HomeHero />
        <SectionTitle>{t('home.chooseBrewer')}</SectionTitle>
        <BrewerGrid />
      </ScreenBody>
    </Screen>
  );
}
