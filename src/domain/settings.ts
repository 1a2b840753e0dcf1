import * as v from 'valibot';

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt'] as const;
export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const WEIGHT_UNITS = ['g', 'oz'] as const;
export const TEMP_UNITS = ['C', 'F'] as const;
export const STEP_SOUNDS = ['chime', 'voice', 'off'] as const;

export const settingsSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  weightUnit: v.picklist(WEIGHT_UNITS),
  tempUnit: v.picklist(TEMP_UNITS),
  locale: v.picklist(['system', ...LANGUAGES]),
  stepSound: v.picklist(STEP_SOUNDS),
  analyticsEnabled: v.boolean(),
  // Android reports "denied" before the first prompt, so the app records that it has asked.
  hasRequestedAlertPermission: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = Settings['theme'];
export type WeightUnit = Settings['weightUnit'];
export type TempUnit = Settings['tempUnit'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  weightUnit: 'g',
  tempUnit: 'C',
  locale: 'system',
  stepSound: 'chime',
  analyticsEnabled: true,
  hasRequestedAlertPermission: false,
};
