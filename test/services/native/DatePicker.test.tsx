import NativeDatePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '../../../src/services/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.useFakeTimers();

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker
      isVisible
      date="2026-03-01"
      maximumDate="2026-03-04"
      languageTag="de-DE"
      isDark={false}
      confirmLabel="Fertig"
      cancelLabel="Abbrechen"
      {...handlers}
    />,
  );
  return handlers;
}

function getNativePickerProps() {
  return jest.mocked(NativeDatePicker).mock.lastCall[0];
}

describe('DatePicker', () => {
  it('opens at the given date in the local time zone', () => {
    renderPicker();

    expect(getNativePickerProps().value).toEqual(new Date(2026, 2, 1));
  });

  it('allows the whole of the maximum date', () => {
    renderPicker();

    expect(getNativePickerProps().maximumDate).toEqual(new Date(2026, 2, 4, 23, 59, 59, 999));
  });

  it('confirms the picked day as a local date', () => {
    const { onConfirm } = renderPicker();

    act(() => getNativePickerProps().onChange({ type: 'set' }, new Date(2026, 1, 28, 23, 30)));
    fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));

    expect(onConfirm).toHaveBeenCalledWith('2026-02-28');
  });

  it('cancels without confirming', () => {
    const { onConfirm, onCancel } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Abbrechen' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
