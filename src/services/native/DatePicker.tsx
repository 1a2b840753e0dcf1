import { endOfDay } from 'date-fns/endOfDay';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { parseLocalDate, toLocalDate } from '../../domain/localDate';
import type { DatePickerProps } from '../types';

export function DatePicker({
  isVisible,
  date,
  maximumDate,
  languageTag,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // A new Date object would reset the selection of an open picker.
  const selectedTime = useMemo(() => parseLocalDate(date), [date]);
  const maximumTime = useMemo(() => endOfDay(parseLocalDate(maximumDate)), [maximumDate]);

  return (
    <DateTimePickerModal
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isVisible={isVisible}
      date={selectedTime}
      maximumDate={maximumTime}
      locale={languageTag}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={pickedTime => onConfirm(toLocalDate(pickedTime))}
      onCancel={onCancel}
    />
  );
}
