import './locales/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ErrorBoundary } from '@/components/organisms/error-boundary';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import { DependenciesContext, useDependencies } from '@/hooks/use-dependencies';
import { RelaunchContext } from '@/hooks/use-relaunch';
import { RootNavigator } from '@/navigation/root-navigator';
import { HouseAdPresenter } from '@/screens/house-ad/house-ad-presenter';
import { LockGuard } from '@/screens/lock/lock-guard';
import { StartupErrorScreen } from '@/screens/startup/startup-error-screen';
import { useStartup } from '@/screens/startup/use-startup';
import type { Services } from '@/services/services';
import type { AppRuntime } from '@/store/create-store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appLaunched, appUnmounted, lifecycleChanged } from '@/store/lifecycle-slice';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Receives the store and the library each time they have opened. */
  onReady?(runtime: AppRuntime): void;
}

function AppContent(): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle, systemAppearance } = useDependencies().services;
  const appearance = useAppSelector((state) => state.settings.appearance);

  useEffect(() => {
    dispatch(appLaunched());
    const unsubscribe = appLifecycle.subscribe((state) => dispatch(lifecycleChanged(state)));
    return () => {
      unsubscribe();
      dispatch(appUnmounted());
    };
  }, [appLifecycle, dispatch]);

  useEffect(() => {
    systemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <LockGuard>
        <ErrorBoundary>
          <HouseAdPresenter>
            <RootNavigator />
          </HouseAdPresenter>
        </ErrorBoundary>
      </LockGuard>
    </ThemeProvider>
  );
}

interface LaunchProps extends AppProps {
  onClosed(): void;
}

/** One run of the app, from opening the library to closing it. */
function Launch({ services, onReady, onClosed }: LaunchProps): ReactElement {
  const startup = useStartup(services, onReady);

  if (startup.status === 'ready') {
    const { store, dependencies, close } = startup.runtime;
    return (
      <Provider store={store}>
        <DependenciesContext value={dependencies}>
          <RelaunchContext value={() => close().finally(onClosed)}>
            <AppContent />
          </RelaunchContext>
        </DependenciesContext>
      </Provider>
    );
  }

  return (
    <ThemeProvider appearance="system">
      {startup.status === 'failed' ? (
        <StartupErrorScreen errorCode={startup.errorCode} onRetry={startup.retry} />
      ) : (
        <Screen>
          <LoadingState />
        </Screen>
      )}
    </ThemeProvider>
  );
}

export function App(props: AppProps): ReactElement {
  const [launchIndex, setLaunchIndex] = useState(0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Launch key={launchIndex} {...props} onClosed={() => setLaunchIndex(launchIndex + 1)} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
