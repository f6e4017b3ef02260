import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayProvider } from '@/components/organisms/overlay-provider';
import { useTheme } from '@/hooks/use-theme';
import { AIStatusScreen } from '@/screens/ai-status/ai-status-screen';
import { DeleteDataScreen } from '@/screens/delete-data/delete-data-screen';
import { EditorScreen } from '@/screens/editor/editor-screen';
import { ExportScreen } from '@/screens/export/export-screen';
import { IncomingShareReceiver } from '@/screens/incoming-share/incoming-share-receiver';
import { ItemScreen } from '@/screens/item/item-screen';
import { LegalScreen } from '@/screens/legal/legal-screen';
import { LockRemovalNotice } from '@/screens/lock/lock-removal-notice';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';
import { PageViewerScreen } from '@/screens/page-viewer/page-viewer-screen';
import { LimitSheetPresenter } from '@/screens/quota/limit-sheet-presenter';
import { RecordScreen } from '@/screens/record/record-screen';
import { RestoreScreen } from '@/screens/restore/restore-screen';
import { ScanScreen } from '@/screens/scan/scan-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { SubscriptionScreen } from '@/screens/subscription/subscription-screen';
import { SyncScreen } from '@/screens/sync/sync-screen';
import { WorkProfileScreen } from '@/screens/work-profile/work-profile-screen';
import { useAppSelector } from '@/store/hooks';

import type { StackRoutes } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const ROUTES_WITH_BOTTOM_CONTROLS = ['Tabs', 'Scan', 'Record'];

/** Every route is a card: a native modal would be presented above the lock screen. */
export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const isOnboarded = useAppSelector((state) => state.settings.onboarded);
  const [routeName, setRouteName] = useState<string>('Tabs');
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const captureAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setRouteName(state?.routes[state.index]?.name ?? 'Tabs')}
    >
      <OverlayProvider hasBottomControls={ROUTES_WITH_BOTTOM_CONTROLS.includes(routeName)}>
        <IncomingShareReceiver>
          {/* Swipe back starts at the edge, because it would otherwise take a seek or a pan on iOS 26. */}
          <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
            {isOnboarded ? (
              <>
                <Stack.Screen
                  name="Tabs"
                  component={TabNavigator}
                  options={{ animation: 'fade' }}
                />
                <Stack.Group screenOptions={{ animation: captureAnimation }}>
                  <Stack.Screen name="Scan" component={ScanScreen} />
                  <Stack.Screen name="Record" component={RecordScreen} />
                </Stack.Group>
                <Stack.Screen name="Editor" component={EditorScreen} />
                <Stack.Screen name="Item" component={ItemScreen} />
                <Stack.Screen
                  name="PageViewer"
                  component={PageViewerScreen}
                  options={{ animation: 'fade' }}
                />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="WorkProfile" component={WorkProfileScreen} />
                <Stack.Screen name="Subscription" component={SubscriptionScreen} />
                <Stack.Screen name="AIStatus" component={AIStatusScreen} />
                <Stack.Screen name="Legal" component={LegalScreen} />
                <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
                <Stack.Screen name="Sync" component={SyncScreen} />
                <Stack.Screen name="Export" component={ExportScreen} />
                <Stack.Screen name="Restore" component={RestoreScreen} />
              </>
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
          </Stack.Navigator>
        </IncomingShareReceiver>
        <LimitSheetPresenter />
        <LockRemovalNotice />
      </OverlayProvider>
    </NavigationContainer>
  );
}
