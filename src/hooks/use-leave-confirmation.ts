import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from './use-confirm';

type Confirmation = Parameters<ReturnType<typeof useConfirm>>[0];

/** While `confirmation` is not null, asks it on Back, Android Back and swipe back. */
export function useLeaveConfirmation(confirmation: Confirmation | null): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(confirmation !== null, async ({ data: { action } }) => {
    if (confirmation && (await confirm(confirmation))) navigation.dispatch(action);
  });
}
