import type { ReactNode } from 'react';

export function OnlyCopyNotice(): ReactNode {
  return null;
}
