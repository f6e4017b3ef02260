import type { ReactNode } from 'react';
import type { AudioClip } from '@/lib/items/item-content';

export function TranscribeButton(_props: {
  clips: AudioClip[];
  hasText: boolean;
  onTranscript(text: string): void;
}): ReactNode {
  return null;
}
