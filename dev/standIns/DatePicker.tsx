import { useState } from 'react';

import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { isLocalDate } from '../../src/domain/localDate';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { DatePickerProps } from '../../src/services/types';
import { FONTS, RADII, SPACING } from '../../src/theme';

const INPUT_STYLE = {
  padding: SPACING.lg,
  border: '1px solid gray',
  borderRadius: RADII.field,
  font: `18px ${FONTS.semiBold}`,
};

function DateSheet({ date, confirmLabel, cancelLabel, onConfirm, onCancel }: DatePickerProps) {
  const { formatDate } = useFormatters();
  const [typedDate, setTypedDate] = useState(date);
  const isValid = isLocalDate(typedDate);
  return (
    <Sheet title={formatDate(isValid ? typedDate : date, 'weekdayMonthDay')} onClose={onCancel}>
      <input
        type="date"
        value={typedDate}
        onChange={event => setTypedDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={confirmLabel} isDisabled={!isValid} onPress={() => onConfirm(typedDate)} />
      <Button variant="text" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}

/** Ignores `maximumDate`, so that the form's own message for a future date can be seen. */
export function DatePicker(props: DatePickerProps) {
  return props.isVisible ? <DateSheet {...props} /> : null;
}
