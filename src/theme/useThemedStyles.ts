import { useMemo } from 'react';

import { type AppTheme, useAppTheme } from './AppTheme';

/** `buildStyles` must be declared at module level, so that it runs only when the theme changes. */
export function useThemedStyles<Styles>(buildStyles: (theme: AppTheme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
