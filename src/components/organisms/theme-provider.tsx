import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  /** A nested provider passes false while its screen is not focused. */
  setsStatusBar?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  setsStatusBar = true,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      {setsStatusBar && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </ColorSchemeContext>
  );
}
