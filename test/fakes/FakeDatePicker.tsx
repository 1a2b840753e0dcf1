import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/types';

/** Confirms any date that a test types into the field "Date picker", also one after `maximumDate`. */
export function FakeDatePicker({ isVisible, date, onConfirm }: DatePickerProps) {
  return isVisible ? (
    <TextInput aria-label="Date picker" value={date} onChangeText={onConfirm} />
  ) : null;
}
