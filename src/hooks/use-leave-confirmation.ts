import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useAction } from './use-action';
import { useConfirm, type Confirmation } from './use-confirm';

/** While `confirmation` is not null, asks it on Back, Android Back and swipe back. */
export function useLeaveConfirmation(confirmation: Confirmation | null): void {
  const navigation = useNavigation();
  const runAction = useAction();
  const confirm = useConfirm();

  usePreventRemove(confirmation !== null, ({ data: { action } }) => {
    void runAction(async () => {
      if (confirmation && (await confirm(confirmation))) navigation.dispatch(action);
    });
  });
}
