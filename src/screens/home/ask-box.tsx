import type { ReactNode } from 'react';

export function AskBox(): ReactNode {
  return null;
}
