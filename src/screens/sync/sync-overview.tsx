import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/atoms/toggle';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAppDispatch } from '@/store/hooks';
import { disableSync } from '@/store/sync/sync-thunks';

import { RecoveryCodeRow } from './recovery-code-row';
import { StatusCard } from './status-card';
import { SyncNotices } from './sync-notices';
import { useProviderName } from './use-provider-name';
import { useRecoveryCode } from './use-recovery-code';

/** The screen while sync is on. */
export function SyncOverview(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recoveryCode = useRecoveryCode();
  const toggleLabel = t('sync.status.toggle', { provider: useProviderName() });

  return (
    <ScreenBody>
      <StatusCard />
      <SyncNotices />
      <ListGroup footnote={t('sync.status.footnote')}>
        <ListRow
          icon="cloud"
          title={toggleLabel}
          subtitle={t('sync.status.toggleMessage')}
          control={
            <Toggle label={toggleLabel} isOn onChange={() => void dispatch(disableSync())} />
          }
        />
        {recoveryCode && <RecoveryCodeRow code={recoveryCode} />}
      </ListGroup>
    </ScreenBody>
  );
}
