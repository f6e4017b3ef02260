import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAction } from '@/hooks/use-action';
import { DUTIES_RECORD_ID } from '@/lib/sync/conflict-copy';
import { useClearConflictMarkMutation, useGetItemQuery } from '@/store/items-api';

import { usePushItem } from './use-push-item';

interface ConflictNoticeProps {
  itemId: string;
  originalId: string;
}

export function ConflictNotice({ itemId, originalId }: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const pushItem = usePushItem();
  const runAction = useAction();
  const { data: original } = useGetItemQuery(originalId);
  const [clearConflictMark] = useClearConflictMarkMutation();

  function getMessage(): string {
    if (originalId === DUTIES_RECORD_ID) return t('item.conflictDutiesMessage');
    return t(original === null ? 'item.conflictDeletedMessage' : 'item.conflictMessage');
  }

  return (
    <Notice icon="copy" title={t('items.conflictCopy')} message={getMessage()}>
      {original && <Chip label={t('item.openOther')} onPress={() => pushItem(originalId)} />}
      <Chip
        label={t('item.keepCopy')}
        onPress={() => runAction(() => clearConflictMark(itemId).unwrap())}
      />
    </Notice>
  );
}
