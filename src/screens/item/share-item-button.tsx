import type { ReactNode } from 'react';
import type { ItemDetail } from '@/lib/items/item-detail';

export function ShareItemButton(_props: { item: ItemDetail }): ReactNode {
  return null;
}
