import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING, TAB_BAR_HEIGHT } from '../../theme';

/** The distance from the bottom edge at which a bar or button clears the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** The padding of scrolling content, which clears the floating tab bar on a tab screen. */
export function useContentInsets(): ViewStyle {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: bottomInset + SPACING.lg + (isTabScreen ? TAB_BAR_HEIGHT : 0),
  };
}
