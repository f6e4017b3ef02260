import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from './use-is-covered';

/** Has the screen reader speak `message` each time it changes, unless the caller is covered. */
export function useAnnouncement(message: string | null): void {
  const isCovered = useIsCovered();
  const announceMessage = useEffectEvent((text: string) => {
    if (!isCovered) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
