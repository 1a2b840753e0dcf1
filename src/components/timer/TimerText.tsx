import type { ComponentProps } from 'react';

import { getMaxFontScale } from '../../theme';
import { AppText } from '../ui/AppText';
import { useIsCompactTimer } from './useIsCompactTimer';

const MAX_FONT_SCALES = { regular: 1.3, compact: 1.15 };

/** Brew Timer does not scroll, so its text follows the system text size only part of the way. */
export function TimerText({ variant = 'body', ...textProps }: ComponentProps<typeof AppText>) {
  const layout = useIsCompactTimer() ? 'compact' : 'regular';
  const maxFontScale = Math.min(MAX_FONT_SCALES[layout], getMaxFontScale(variant));
  return <AppText variant={variant} maxFontSizeMultiplier={maxFontScale} {...textProps} />;
}
