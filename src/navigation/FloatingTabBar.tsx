import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useBottomInset } from '../components/ui/useContentInsets';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { type AppTheme, RADII, SPACING, TAB_BAR_HEIGHT, useThemedStyles } from '../theme';
import { TabBarBackdrop } from './TabBarBackdrop';

const MAX_LABEL_FONT_SCALE = 1.4;

/** VoiceOver announces tabs only inside a view with the iOS-only `tabbar` role. */
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const TABS = [
  { routeName: 'Home', labelKey: 'common.tabs.brew', icon: Coffee },
  { routeName: 'Journal', labelKey: 'common.tabs.journal', icon: CalendarDays },
  { routeName: 'Learn', labelKey: 'common.tabs.learn', icon: BookOpen },
] as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsNarrowWindow() || fontScale > 1;
  return (
    <>
      <TabBarBackdrop />
      <View
        {...BAR_ROLE_PROPS}
        style={[styles.bar, isStacked && styles.stackedBar, { bottom: bottomInset }]}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isStacked && styles.stackedTab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant={isStacked ? 'captionStrong' : 'secondaryStrong'}
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      padding: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceContainerHigh,
      boxShadow: `0 6px 18px ${colors.shadow}`,
    },
    stackedBar: { padding: SPACING.xs },
    tab: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: RADII.hero,
    },
    stackedTab: { flexBasis: 0, flexDirection: 'column', gap: 0 },
    selectedTab: { backgroundColor: colors.primary },
  });
