import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { ListGroup } from '@/components/molecules/list-group';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAppSelector } from '@/store/hooks';

import { RecoveryCodeRow } from './recovery-code-row';
import { SyncIntro } from './sync-intro';
import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';
import { useRecoveryCode } from './use-recovery-code';

/** The screen while sync is off. Nothing touches the cloud before `onStart`. */
export function SyncOff({ onStart }: { onStart(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const stopReason = useAppSelector((state) => state.sync.stopReason);
  const recoveryCode = useRecoveryCode();
  const { isBusy, errorMessage, runRequest } = useCloudRequest();
  const startLabel = t(recoveryCode ? 'sync.intro.turnOn' : 'sync.intro.setUp');

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={stopReason ? t(`sync.stopped.${stopReason}.action`) : startLabel}
        isBusy={isBusy}
        onPress={() => void runRequest(onStart)}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {stopReason ? (
        <EmptyState
          icon="cloudOff"
          title={t(`sync.stopped.${stopReason}.title`)}
          message={t(`sync.stopped.${stopReason}.message`, { provider })}
        />
      ) : (
        <SyncIntro />
      )}
      {recoveryCode && (
        <ListGroup>
          <RecoveryCodeRow code={recoveryCode} />
        </ListGroup>
      )}
    </ScreenBody>
  );
}
