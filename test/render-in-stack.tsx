import '@/locales/i18n';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { OverlayProvider } from '@/components/organisms/overlay-provider';
import { DependenciesContext } from '@/hooks/use-dependencies';
import type { LifecycleState } from '@/services/app-lifecycle';
import type { AppRuntime } from '@/store/create-store';
import { lifecycleChanged } from '@/store/lifecycle-slice';

import { advanceTime } from './advance-time';

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

/**
 * Renders one screen, as route `Subject`, above a blank `Tabs` route and with a blank `Editor` to
 * go to. It loads no other screen, so it starts several times faster than `renderApp`.
 */
export async function renderInStack<Props extends object>(
  { store, dependencies }: AppRuntime,
  component: ComponentType<Props>,
  params?: object,
) {
  const navigation = createNavigationContainerRef<Record<string, object | undefined>>();
  const view = render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <DependenciesContext value={dependencies}>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
          >
            <OverlayProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={BlankScreen} />
                <Stack.Screen name="Subject" component={component as ComponentType} />
                <Stack.Screen name="Editor" component={BlankScreen} />
              </Stack.Navigator>
            </OverlayProvider>
          </NavigationContainer>
        </DependenciesContext>
      </Provider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  await advanceTime();

  return {
    view,
    navigation,
    /** Presses a button, then lets `durationMs` pass. */
    async pressButton(name: string | RegExp, durationMs?: number) {
      await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
      await advanceTime(0);
      await advanceTime(durationMs);
    },
    async changeLifecycle(state: LifecycleState) {
      await act(async () => void store.dispatch(lifecycleChanged(state)));
      await advanceTime();
    },
  };
}
