import { useTranslation } from 'react-i18next';

import { shiftDate } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { SectionTitle } from '../ui/SectionTitle';

export function DayTitle({ date }: { date: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const relativeNames = {
    [today]: t('common.today'),
    [shiftDate(today, -1)]: t('common.yesterday'),
  };
  return <SectionTitle>{relativeNames[date] ?? formatDate(date, 'weekdayMonthDay')}</SectionTitle>;
}
