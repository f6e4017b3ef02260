import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useDiscardDraftMutation } from '@/store/drafts-api';

import { useAction } from './use-action';
import { useOverlays } from './use-overlays';

/** Navigation actions that leave a screen without moving on to the next step. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LeaveDraftOptions {
  draftId: string;
  hasContent: boolean;
  /** Stores or stops whatever is in progress, before the user is asked. */
  prepareToLeave?(): Promise<void>;
}

/** On Close, Android Back and swipe back, asks whether to keep a draft that has content. */
export function useLeaveDraft({ draftId, hasContent, prepareToLeave }: LeaveDraftOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const runAction = useAction();
  const [discardDraft] = useDiscardDraftMutation();

  async function confirmLeaving(): Promise<boolean> {
    const isStored = await (prepareToLeave?.() ?? Promise.resolve()).then(
      () => true,
      () => false,
    );
    const choice = await openSheet<'keep' | 'discard'>((close) => (
      <>
        <SheetHeader
          title={t('drafts.leaveTitle')}
          message={t(isStored ? 'drafts.leaveMessage' : 'drafts.leaveUnstoredMessage')}
        />
        {isStored && <Button label={t('drafts.keep')} onPress={() => close('keep')} />}
        <Button
          label={t('drafts.discard')}
          variant="secondaryDanger"
          icon="delete"
          onPress={() => close('discard')}
        />
        <Button label={t('common.cancel')} variant="plain" onPress={() => close()} />
      </>
    ));
    if (choice === 'discard') await discardDraft(draftId).unwrap();
    return choice !== undefined;
  }

  usePreventRemove(hasContent, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    void runAction(async () => {
      if (await confirmLeaving()) navigation.dispatch(action);
    });
  });
}
