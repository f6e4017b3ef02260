import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/atoms/haptics';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import type { Draft } from '@/lib/drafts/draft';
import { useRemovePageMutation } from '@/store/scan-api';

/** Returns a function that removes a page once the user confirms. */
export function useRemovePage(draft: Draft): (pageId: string) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useAction();
  const [removePage] = useRemovePageMutation();

  return (pageId) => {
    void runAction(async () => {
      const pageNumber = draft.pages.findIndex((page) => page.id === pageId) + 1;
      const isConfirmed = await confirm({
        title: t('scan.removeTitle', { number: pageNumber }),
        message: t('scan.removeMessage'),
        confirmLabel: t('scan.review.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await removePage({ draftId: draft.id, pageId }).unwrap();
      playHaptic('delete');
    });
  };
}
