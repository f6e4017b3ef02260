import type { ReactNode } from 'react';

export function PageViewerScreen(): ReactNode {
  return null;
}
