import { createContext, type PropsWithChildren, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { ThemePreference } from '../domain/settings';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: AppTheme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: AppTheme = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
