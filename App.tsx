import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { FailureScreen } from './src/components/ui/FailureScreen';
import { useAppSelector } from './src/hooks/storeHooks';
import { useAppLaunch } from './src/hooks/useAppLaunch';
import { i18n } from './src/i18n/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ServicesContext, useServices } from './src/services/ServicesContext';
import type { AppServices } from './src/services/types';
import { ThemeProvider } from './src/theme';

function ThemedNavigator() {
  const themePreference = useAppSelector(state => state.settings.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Renders nothing behind the splash screen until the stored theme and language are known. */
function LaunchGate() {
  const { launch, retryLaunch } = useAppLaunch(useServices());
  switch (launch.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <FailureScreen failure="launchError" onRetry={retryLaunch} />
        </ThemeProvider>
      );
    case 'ready':
      return (
        <StoreProvider store={launch.store}>
          <ThemedNavigator />
        </StoreProvider>
      );
  }
}

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <LaunchGate />
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
