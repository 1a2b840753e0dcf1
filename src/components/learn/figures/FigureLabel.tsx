import type { ComponentProps } from 'react';

import { AppText } from '../../ui/AppText';

const MAX_FONT_SCALE = 1.2;

/** Text in a narrow column of a figure. It grows less than body text, so that words stay whole. */
export function FigureLabel(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="captionStrong"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
