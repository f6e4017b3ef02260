import './locales/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/components/organisms/error-boundary';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import { DependenciesContext, useDependencies } from '@/hooks/use-dependencies';
import { RootNavigator } from '@/navigation/root-navigator';
import { StartupErrorScreen } from '@/screens/startup/startup-error-screen';
import { useStartup } from '@/screens/startup/use-startup';
import type { Services } from '@/services/services';
import type { AppRuntime } from '@/store/create-store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appLaunched, appUnmounted, lifecycleChanged } from '@/store/lifecycle-slice';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Receives the store and the library once they are open. */
  onReady?(runtime: AppRuntime): void;
}

function AppContent(): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDependencies().services;
  const appearance = useAppSelector((state) => state.settings.appearance);

  useEffect(() => {
    dispatch(appLaunched());
    const unsubscribe = appLifecycle.subscribe((state) => dispatch(lifecycleChanged(state)));
    return () => {
      unsubscribe();
      dispatch(appUnmounted());
    };
  }, [appLifecycle, dispatch]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services, onReady }: AppProps): ReactElement {
  const startup = useStartup(services, onReady);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {startup.status === 'failed' && (
            <ThemeProvider appearance="system">
              <StartupErrorScreen errorCode={startup.errorCode} onRetry={startup.retry} />
            </ThemeProvider>
          )}
          {startup.status === 'ready' && (
            <Provider store={startup.runtime.store}>
              <DependenciesContext value={startup.runtime.dependencies}>
                <AppContent />
              </DependenciesContext>
            </Provider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
