import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';
import { selectIsLocked } from '@/store/lock/lock-slice';

/**
 * False under another screen, under the lock and in the background. A system prompt (`inactive`)
 * leaves it true.
 */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useAppSelector(selectLifecycleState) === 'background';
  const isLocked = useAppSelector(selectIsLocked);
  return isFocused && !isInBackground && !isLocked;
}
