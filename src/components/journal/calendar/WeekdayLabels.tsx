import { StyleSheet, View } from 'react-native';

import { listWeekDates } from '../../../domain/calendar';
import { useFirstWeekday } from '../../../hooks/useFirstWeekday';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { GRID_PADDING, MAX_GRID_FONT_SCALE } from './calendarLayout';

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayLabels() {
  const { formatDate } = useFormatters();
  const dates = listWeekDates(useToday(), useFirstWeekday());
  return (
    <View aria-hidden style={styles.row}>
      {dates.map(date => (
        <AppText
          key={date}
          variant="captionStrong"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.label}
        >
          {formatDate(date, 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: GRID_PADDING, paddingBottom: SPACING.xxs },
  label: { flex: 1 },
});
