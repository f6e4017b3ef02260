import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
