import type { ReactNode } from 'react';

export function AskScreen(): ReactNode {
  return null;
}
