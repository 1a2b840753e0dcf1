import { useController } from 'react-hook-form';

import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { FieldAnchor } from './FieldAnchor';

interface FreeTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  name: 'beanName' | 'grindSetting' | 'notes' | 'tagText';
}

/** Validates on every change. It has no `maxLength`, which would cut pasted text silently. */
export function FreeTextField({ name, ...fieldProps }: FreeTextFieldProps) {
  const { control, setValue } = useBrewFormContext();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldAnchor name={name}>
      <TextField
        value={field.value}
        onChangeText={text => setValue(name, text, USER_EDIT)}
        errorMessage={fieldState.error?.message}
        {...fieldProps}
      />
    </FieldAnchor>
  );
}
