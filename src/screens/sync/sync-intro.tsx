import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAppSelector } from '@/store/hooks';

import { RecoveryCodeRow } from './recovery-code-row';
import { StepHeading } from './step-heading';
import { StopReasonNotice } from './stop-reason-notice';
import { SyncIllustration } from './sync-illustration';
import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';
import { useRecoveryCode } from './use-recovery-code';

/** The screen while sync is off. Nothing touches the cloud before `onStart`. */
export function SyncIntro({ onStart }: { onStart(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const stopReason = useAppSelector((state) => state.sync.stopReason);
  const recoveryCode = useRecoveryCode();
  const { isBusy, errorMessage, runRequest } = useCloudRequest();

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t(recoveryCode || stopReason ? 'sync.intro.turnOn' : 'sync.intro.setUp')}
        isBusy={isBusy}
        onPress={() => void runRequest(onStart)}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {stopReason ? <StopReasonNotice reason={stopReason} /> : <SyncIllustration />}
      <StepHeading title={t('sync.intro.title')} message={t('sync.intro.message')} />
      <ListGroup footnote={t('sync.intro.platforms')}>
        <ListRow
          icon="shield"
          title={t('sync.intro.encryptedTitle')}
          subtitle={t('sync.intro.encryptedMessage')}
        />
        <ListRow
          icon="cloud"
          title={t('sync.intro.accountTitle', { provider })}
          subtitle={t('sync.intro.accountMessage')}
        />
        <ListRow
          icon="merge"
          title={t('sync.intro.conflictTitle')}
          subtitle={t('sync.intro.conflictMessage')}
        />
        {recoveryCode && <RecoveryCodeRow code={recoveryCode} />}
      </ListGroup>
    </ScreenBody>
  );
}
