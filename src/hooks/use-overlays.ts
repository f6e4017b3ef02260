import { createContext, use, useMemo, type ReactNode } from 'react';

import type { ColorScheme } from '@/constants/theme';

import { useTheme } from './use-theme';

type SheetRenderer<Result> = (close: (result?: Result) => void) => ReactNode;

interface Overlays {
  /** Shows a sheet and resolves with the value passed to `close`, or undefined when it is dismissed. */
  openSheet<Result = void>(renderContent: SheetRenderer<Result>): Promise<Result | undefined>;
  showToast(message: string): void;
}

export interface OverlayHost extends Pick<Overlays, 'showToast'> {
  openSheet<Result>(
    renderContent: SheetRenderer<Result>,
    scheme: ColorScheme,
  ): Promise<Result | undefined>;
}

export const OverlayHostContext = createContext<OverlayHost | null>(null);

/** A sheet takes the caller's colour scheme, so one opened from the camera is dark. */
export function useOverlays(): Overlays {
  const host = use(OverlayHostContext);
  const { scheme } = useTheme();
  if (!host) throw new Error('useOverlays requires an OverlayProvider');
  return useMemo(
    () => ({
      showToast: host.showToast,
      openSheet: (renderContent) => host.openSheet(renderContent, scheme),
    }),
    [host, scheme],
  );
}
