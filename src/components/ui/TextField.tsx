import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import {
  type AppTheme,
  BUTTON_HEIGHT,
  RADII,
  scaleTypography,
  SPACING,
  useThemedStyles,
} from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { InlineMessage } from './InlineMessage';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'variant' | 'onFocus'> {
  /** The unit after the value. */
  suffix?: string;
  errorMessage?: string;
}

/** An outlined field with its label inside and its error below. */
export function TextField({ suffix, errorMessage, onBlur, ref, ...inputProps }: TextFieldProps) {
  const styles = useThemedStyles(buildStyles);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const { lineHeight } = scaleTypography('body', useWindowDimensions().fontScale);
  // A placeholder has the input's font, and in bold it would look like a value.
  const singleLineVariant = inputProps.value === '' ? 'secondary' : 'bodyStrong';
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}
      >
        <AppText aria-hidden variant="caption" color={hasError ? 'error' : 'onSurfaceVariant'}>
          {inputProps.label}
        </AppText>
        <View style={styles.valueRow}>
          <AppTextInput
            ref={inputRef}
            variant={inputProps.multiline ? 'body' : singleLineVariant}
            accessibilityHint={errorMessage ?? suffix}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { minHeight: lineHeight },
              inputProps.multiline && styles.multilineInput,
            ]}
            {...inputProps}
          />
          {suffix !== undefined && (
            <AppText aria-hidden color="onSurfaceVariant">
              {suffix}
            </AppText>
          )}
        </View>
      </Pressable>
      {hasError && <InlineMessage>{errorMessage}</InlineMessage>}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    box: {
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderRadius: RADII.field,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceContainerLowest,
    },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    input: { flex: 1 },
    multilineInput: { minHeight: BUTTON_HEIGHT, paddingTop: SPACING.xxs, verticalAlign: 'top' },
  });
