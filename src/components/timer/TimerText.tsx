import type { ComponentProps } from 'react';

import { getMaxFontScale } from '../../theme';
import { AppText } from '../ui/AppText';

const MAX_TIMER_FONT_SCALE = 1.3;

/** Brew Timer does not scroll, so its text follows the system text size only part of the way. */
export function TimerText({ variant = 'body', ...textProps }: ComponentProps<typeof AppText>) {
  const maxFontScale = Math.min(MAX_TIMER_FONT_SCALE, getMaxFontScale(variant));
  return <AppText variant={variant} maxFontSizeMultiplier={maxFontScale} {...textProps} />;
}
