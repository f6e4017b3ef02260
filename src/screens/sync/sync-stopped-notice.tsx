import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { disableSync } from '@/store/sync/sync-thunks';

import { StopReasonNotice } from './stop-reason-notice';

/** Says on Home why sync turned itself off. Dismissing it leaves sync off. */
export function SyncStoppedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const stopReason = useAppSelector((state) => state.sync.stopReason);
  if (!stopReason) return null;

  return (
    <StopReasonNotice reason={stopReason} onDismiss={() => void dispatch(disableSync())}>
      <Button
        label={t('sync.stopped.review')}
        isCompact
        onPress={() => navigation.navigate('Sync')}
      />
    </StopReasonNotice>
  );
}
