import type { ReactNode } from 'react';

export function RelatedItems(_props: { itemId: string }): ReactNode {
  return null;
}
