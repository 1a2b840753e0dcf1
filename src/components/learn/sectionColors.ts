import type { LearnSectionId } from '../../content/learn/articles';
import type { ColorRole } from '../../theme';

export const SECTION_COLORS: Record<LearnSectionId, { container: ColorRole; content: ColorRole }> =
  {
    origins: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
    roasting: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
    grinding: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  };
