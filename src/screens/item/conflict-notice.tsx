import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAction } from '@/hooks/use-action';
import { useClearConflictMarkMutation, useGetItemQuery } from '@/store/items-api';

interface ConflictNoticeProps {
  itemId: string;
  originalId: string;
}

export function ConflictNotice({ itemId, originalId }: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const { data: original } = useGetItemQuery(originalId);
  const [clearConflictMark] = useClearConflictMarkMutation();

  return (
    <Notice
      icon="copy"
      title={t('items.conflictCopy')}
      message={t(original === null ? 'item.conflictDeletedMessage' : 'item.conflictMessage')}
    >
      {original && (
        <Chip
          label={t('item.openOther')}
          onPress={() => navigation.dispatch(StackActions.push('Item', { itemId: originalId }))}
        />
      )}
      <Chip
        label={t('item.keepCopy')}
        onPress={() => runAction(() => clearConflictMark(itemId).unwrap())}
      />
    </Notice>
  );
}
