import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth, shiftMonth } from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { SPACING, TOUCH_TARGET } from '../../../theme';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { GRID_PADDING } from './calendarLayout';
import { HeatmapLegend } from './HeatmapLegend';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { WeekdayLabels } from './WeekdayLabels';

/** Keeps the title on one line, so that the grid does not move between months. */
const MAX_TITLE_FONT_SCALE = 1.2;

interface CalendarCardProps {
  month: string;
  selectedDate: string;
  onSelectMonth(month: string): void;
  onSelectDate(date: string): void;
}

export function CalendarCard({
  month,
  selectedDate,
  onSelectMonth,
  onSelectDate,
}: CalendarCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const hasNextMonth = month < getMonth(today);
  const title = formatDate(`${month}-01`, 'monthYear');
  useChangeAnnouncement(title);

  function handlePage(monthOffset: number) {
    onSelectMonth(shiftMonth(month, monthOffset));
  }

  return (
    <Card shape="tile" style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('journal.calendar.previousMonth')}
          onPress={() => handlePage(-1)}
        />
        <AppText
          role="heading"
          variant="section"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('journal.calendar.nextMonth')}
          isDisabled={!hasNextMonth}
          onPress={() => handlePage(1)}
        />
      </View>
      <WeekdayLabels />
      <MonthPager
        month={month}
        hasNextMonth={hasNextMonth}
        onPage={handlePage}
        renderMonth={pageMonth => (
          <MonthGrid
            month={pageMonth}
            selectedDate={pageMonth === month ? selectedDate : null}
            onSelectDate={onSelectDate}
          />
        )}
      />
      <View style={styles.footer}>
        {selectedDate !== today && (
          <Touchable
            label={t('journal.calendar.backToToday')}
            onPress={() => onSelectDate(today)}
            style={styles.todayButton}
          >
            <AppText variant="secondaryStrong" color="accent">
              {t('journal.calendar.backToToday')}
            </AppText>
          </Touchable>
        )}
        <HeatmapLegend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: SPACING.xxs },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GRID_PADDING },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  // The margin fits the button to the legend's height, so that the card does not grow.
  todayButton: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: -SPACING.xs,
  },
});
