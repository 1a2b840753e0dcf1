import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCloseOnBlur } from '../../../hooks/useCloseOnBlur';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { useAppTheme } from '../../../theme';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';

interface DateButtonProps {
  date: string;
  onChange(date: string): void;
}

export function DateButton({ date, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, languageTag } = useFormatters();
  const { isDark } = useAppTheme();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateStyle = date.slice(0, 4) === today.slice(0, 4) ? 'shortMonthDay' : 'medium';
  const dateLabel = date === today ? t('common.today') : formatDate(date, dateStyle);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function closePicker(): void {
    setIsPickerVisible(false);
  }

  function confirmDate(pickedDate: string): void {
    closePicker();
    onChange(pickedDate);
  }

  useCloseOnBlur(closePicker);

  return (
    <>
      <ChipButton label={t('logBrew.date.control', { date: dateLabel })} onPress={openPicker}>
        <Chip label={dateLabel} icon={Calendar} isFilled={false} />
      </ChipButton>
      <DatePicker
        isVisible={isPickerVisible}
        date={date}
        maximumDate={today}
        languageTag={languageTag}
        isDark={isDark}
        confirmLabel={t('logBrew.date.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={closePicker}
      />
    </>
  );
}
