import type { ReactNode } from 'react';
import type { AudioClip } from '@/lib/items/item-content';

export function MemoPlayer(_props: { clips: AudioClip[] }): ReactNode {
  return null;
}
