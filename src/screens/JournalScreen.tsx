import { BrewList } from '../components/journal/BrewList';
import { BrewStats } from '../components/journal/BrewStats';
import { CalendarCard } from '../components/journal/calendar/CalendarCard';
import { DayTitle } from '../components/journal/DayTitle';
import { EmptyDayCard } from '../components/journal/EmptyDayCard';
import { EmptyMonth } from '../components/journal/EmptyMonth';
import { JournalHeader } from '../components/journal/JournalHeader';
import { JournalLoadState } from '../components/journal/JournalLoadState';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { useAppSelector } from '../hooks/storeHooks';
import { useJournalSelection } from '../hooks/useJournalSelection';
import { useToday } from '../hooks/useToday';
import type { TabScreenProps } from '../navigation/routes';

export function JournalScreen({ navigation, route }: TabScreenProps<'Journal'>) {
  const today = useToday();
  const status = useAppSelector(state => state.journal.status);
  const { month, monthEntries, selectedDate, selectDate, selectMonth } = useJournalSelection(
    route.params,
  );
  const hasMonthEntries = monthEntries.length > 0;

  function openLogBrew() {
    const date = selectedDate > today ? today : selectedDate;
    navigation.navigate('LogBrew', { mode: 'backfill', date });
  }

  function renderEmptyState() {
    if (status === 'loading') {
      return <JournalLoadState />;
    }
    if (hasMonthEntries) {
      return <EmptyDayCard isToday={selectedDate === today} onPress={openLogBrew} />;
    }
    return <EmptyMonth onLogBrew={openLogBrew} />;
  }

  if (status === 'failed') {
    return (
      <Screen>
        <ScreenBody>
          <JournalHeader onLogBrew={openLogBrew} />
          <JournalLoadState />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <BrewList
        entries={monthEntries.filter(entry => entry.date === selectedDate)}
        scrollResetKey={route.params}
        emptyState={renderEmptyState()}
        header={
          <>
            <JournalHeader onLogBrew={openLogBrew} />
            <CalendarCard
              month={month}
              selectedDate={selectedDate}
              onSelectMonth={selectMonth}
              onSelectDate={selectDate}
            />
            {hasMonthEntries && <BrewStats entries={monthEntries} />}
            {hasMonthEntries && <DayTitle date={selectedDate} />}
          </>
        }
      />
    </Screen>
  );
}
