import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonth, listMonthWeeks } from '../../../domain/calendar';
import { countBrewsByDate } from '../../../domain/journalStats';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useFirstWeekday } from '../../../hooks/useFirstWeekday';
import { selectMonthEntries } from '../../../store/journal/journalSelectors';
import { SPACING } from '../../../theme';
import { GRID_PADDING } from './calendarLayout';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: string;
  selectedDate: string | null;
  onSelectDate(date: string): void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  selectedDate,
  onSelectDate,
}: MonthGridProps) {
  const weeks = listMonthWeeks(month, useFirstWeekday());
  const brewCounts = countBrewsByDate(useAppSelector(state => selectMonthEntries(state, month)));
  return (
    <View style={styles.grid}>
      {weeks.map(dates => (
        <View key={dates[0]} testID="calendar-week" style={styles.week}>
          {dates.map(date =>
            getMonth(date) === month ? (
              <DayCell
                key={date}
                date={date}
                brewCount={brewCounts.get(date) ?? 0}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={date} style={styles.spacer} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingVertical: SPACING.xxs },
  week: { flexDirection: 'row' },
  spacer: { flex: 1 },
});
