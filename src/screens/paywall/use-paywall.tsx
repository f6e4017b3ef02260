import { useAction } from '@/hooks/use-action';
import { useOverlays } from '@/hooks/use-overlays';

import { PaywallSheet } from './paywall-sheet';

/** Returns a function that opens the paywall. */
export function usePaywall(): () => void {
  const { openSheet } = useOverlays();
  const runAction = useAction();
  return () => void runAction(() => openSheet((close) => <PaywallSheet onClose={() => close()} />));
}
