import type { ReactNode } from 'react';

export function ExportSettingsRows(): ReactNode {
  return null;
}
