import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';

/** False under another screen and in the background. A system prompt (`inactive`) leaves it true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useAppSelector(selectLifecycleState) === 'background';
  return isFocused && !isInBackground;
}
