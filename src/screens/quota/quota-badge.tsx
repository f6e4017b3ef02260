import type { ReactNode } from 'react';

export function QuotaBadge(): ReactNode {
  return null;
}
