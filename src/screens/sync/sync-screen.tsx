import type { ReactNode } from 'react';

export function SyncScreen(): ReactNode {
  return null;
}
