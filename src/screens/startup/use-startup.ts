import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { HostGrotesk_400Regular } from '@expo-google-fonts/host-grotesk/400Regular';
import { HostGrotesk_500Medium } from '@expo-google-fonts/host-grotesk/500Medium';
import { HostGrotesk_600SemiBold } from '@expo-google-fonts/host-grotesk/600SemiBold';
import { HostGrotesk_700Bold } from '@expo-google-fonts/host-grotesk/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorCode } from '@/services/coded-error';
import type { Services } from '@/services/services';
import { createAppRuntime, type AppRuntime } from '@/store/create-store';

const FONT_FILES = {
  Caveat_500Medium,
  HostGrotesk_400Regular,
  HostGrotesk_500Medium,
  HostGrotesk_600SemiBold,
  HostGrotesk_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
};

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; errorCode: string; retry(): void };

/** Loads the fonts and opens the library, and holds the splash screen until both have ended. */
export function useStartup(services: Services, onReady?: (runtime: AppRuntime) => void): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const notifyReady = useEffectEvent((runtime: AppRuntime) => onReady?.(runtime));

  // Fast Refresh runs effects again, and the database must be opened once.
  const isLoading = startup.status === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    createAppRuntime(services).then(
      (runtime) => {
        setStartup({ status: 'ready', runtime });
        notifyReady(runtime);
      },
      (error: unknown) =>
        setStartup({
          status: 'failed',
          errorCode: getErrorCode(error),
          retry: () => setStartup({ status: 'loading' }),
        }),
    );
  }, [services, isLoading]);

  // With a font that fails to load, the app runs on the system font.
  const hasEnded = !isLoading && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (hasEnded) void SplashScreen.hideAsync();
  }, [hasEnded]);

  return hasEnded ? startup : { status: 'loading' };
}
