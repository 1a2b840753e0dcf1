import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, type TextVariant, TYPOGRAPHY, useAppTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  /** What a screen reader says for the field. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ label, variant = 'body', style, ...inputProps }: AppTextInputProps) {
  const { colors } = useAppTheme();
  // A line height shifts the text of a single-line field on iOS, so it is left out.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.outline}
      // iOS derives its cursor and a translucent highlight from this color.
      selectionColor={Platform.select({ ios: colors.accent, default: colors.outlineVariant })}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minWidth: 0, padding: 0 } });
