import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { ArticleScreen } from '../screens/ArticleScreen';
import { BeanBrewsScreen } from '../screens/BeanBrewsScreen';
import { BrewDetailScreen } from '../screens/BrewDetailScreen';
import { BrewTimerScreen } from '../screens/BrewTimerScreen';
import { GlossaryScreen } from '../screens/GlossaryScreen';
import { JournalSearchScreen } from '../screens/JournalSearchScreen';
import { LearnSectionScreen } from '../screens/LearnSectionScreen';
import { LogBrewScreen } from '../screens/LogBrewScreen';
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen';
import { RecipeListScreen } from '../screens/RecipeListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ignoreFailure } from '../services/asyncCalls';
import { useServices } from '../services/ServicesContext';
import type { RootState } from '../store/types';
import { type AppTheme, useThemedStyles } from '../theme';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { TimerRequestHandler } from './TimerRequestHandler';

const Stack = createNativeStackNavigator<StackParamList>();

const TIMER_STATE = { routes: [{ name: 'Tabs' }, { name: 'BrewTimer' }] };

/** The iOS back swipe covers the whole screen, so a stray touch would close a brew or its form. */
const TASK_SCREEN_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
} as const;

function buildNavigationTheme({ isDark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export function AppNavigator() {
  const store = useStore<RootState>();
  const { splashScreen } = useServices();
  const navigationTheme = useThemedStyles(buildNavigationTheme);
  const navigation = useNavigationContainerRef<StackParamList>();
  const [initialState] = useState(
    store.getState().timer.isTimerRequested ? TIMER_STATE : undefined,
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => void ignoreFailure(() => splashScreen.hideSplash())}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RecipeList" component={RecipeListScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen name="BrewDetail" component={BrewDetailScreen} />
        <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
        <Stack.Screen name="BeanBrews" component={BeanBrewsScreen} />
        <Stack.Screen name="LearnSection" component={LearnSectionScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
          <Stack.Screen name="BrewTimer" component={BrewTimerScreen} />
          <Stack.Screen name="LogBrew" component={LogBrewScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <TimerRequestHandler navigation={navigation} />
    </NavigationContainer>
  );
}
