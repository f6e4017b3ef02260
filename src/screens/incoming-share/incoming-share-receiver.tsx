import type { ReactNode } from 'react';

export function IncomingShareReceiver(): ReactNode {
  return null;
}
