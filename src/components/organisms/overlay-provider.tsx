import {
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Underlay } from '@/components/atoms/underlay';
import { Toast } from '@/components/molecules/toast';
import type { ColorScheme } from '@/constants/theme';
import { useIsCovered } from '@/hooks/use-is-covered';
import { OverlayHostContext, type OverlayHost } from '@/hooks/use-overlays';
import { ColorSchemeContext } from '@/hooks/use-theme';

import { BottomSheet } from './bottom-sheet';

const TOAST_BASE_DURATION_MS = 2_000;
const TOAST_DURATION_PER_CHARACTER_MS = 45;

interface SheetEntry {
  id: number;
  scheme: ColorScheme;
  content: ReactNode;
  isOpen: boolean;
  dismiss(): void;
}

function createSheetOpener(
  setSheets: Dispatch<SetStateAction<SheetEntry[]>>,
): OverlayHost['openSheet'] {
  let lastId = 0;
  return (renderContent, scheme) =>
    new Promise((resolve) => {
      lastId += 1;
      const id = lastId;
      const close: Parameters<typeof renderContent>[0] = (result) => {
        setSheets((sheets) =>
          sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
        );
        resolve(result);
      };
      const entry = {
        id,
        scheme,
        content: renderContent(close),
        isOpen: true,
        dismiss: () => close(),
      };
      setSheets((sheets) => [...sheets, entry]);
    });
}

interface OverlayProviderProps {
  /** Raises toasts above the tabs or the capture controls. */
  hasBottomControls?: boolean;
  children: ReactNode;
}

/** Hosts sheets and toasts above the navigator and inside the app's tree, so the lock covers them. */
export function OverlayProvider({
  hasBottomControls = false,
  children,
}: OverlayProviderProps): ReactElement {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const [host] = useState<OverlayHost>(() => ({
    openSheet: createSheetOpener(setSheets),
    showToast: (message) => setToast({ message }),
  }));

  // A toast waits for the lock, so that it does not expire unseen.
  const isCovered = useIsCovered();
  useEffect(() => {
    if (!toast || isCovered) return;
    const durationMs =
      TOAST_BASE_DURATION_MS + toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, isCovered]);

  return (
    <OverlayHostContext value={host}>
      <Underlay hasOverlay={sheets.some((sheet) => sheet.isOpen)}>{children}</Underlay>
      {sheets.map(({ id, scheme, content, isOpen, dismiss }) => (
        <ColorSchemeContext key={id} value={scheme}>
          <BottomSheet
            isOpen={isOpen}
            onDismiss={dismiss}
            onClosed={() => setSheets((current) => current.filter((sheet) => sheet.id !== id))}
          >
            {content}
          </BottomSheet>
        </ColorSchemeContext>
      ))}
      {toast && !isCovered && (
        <Toast key={toast.message} message={toast.message} hasBottomControls={hasBottomControls} />
      )}
    </OverlayHostContext>
  );
}
