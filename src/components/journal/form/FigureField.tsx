import { useRef } from 'react';
import { useController } from 'react-hook-form';

import type { FigureInput, FigureName } from '../../../domain/figureInput';
import { useBrewFormContext } from '../../../hooks/useBrewForm';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { FieldAnchor } from './FieldAnchor';

interface FigureFieldProps extends Pick<TextFieldProps, 'label' | 'suffix' | 'placeholder'> {
  name: FigureName;
  /** Formats a value in the stored unit. */
  formatValue(value: number): string;
  /** Rewrites typed text when the field loses the focus. */
  normalizeText?(text: string): string;
  onEdit?(): void;
}

export function FigureField({
  name,
  formatValue,
  normalizeText,
  onEdit,
  ...fieldProps
}: FigureFieldProps) {
  const { control } = useBrewFormContext();
  const { field, fieldState } = useController({ control, name });
  const uneditedValueRef = useRef<number | null>(null);

  function formatInput(input: FigureInput): string {
    return typeof input === 'number' ? formatValue(input) : (input ?? '');
  }

  function changeText(text: string): void {
    if (typeof field.value !== 'string') {
      uneditedValueRef.current = field.value;
    }
    // Typing the original text again restores the exact value behind it.
    const isOriginalText = text === formatInput(uneditedValueRef.current);
    field.onChange(isOriginalText ? uneditedValueRef.current : text);
    onEdit?.();
  }

  function finishEditing(): void {
    if (normalizeText !== undefined && typeof field.value === 'string') {
      field.onChange(normalizeText(field.value));
    }
    field.onBlur();
  }

  return (
    <FieldAnchor name={name}>
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        value={formatInput(field.value)}
        onChangeText={changeText}
        onBlur={finishEditing}
        errorMessage={fieldState.error?.message}
        {...fieldProps}
      />
    </FieldAnchor>
  );
}
