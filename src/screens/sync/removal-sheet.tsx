import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useAppDispatch } from '@/store/hooks';
import { removeCloudCopy } from '@/store/sync/sync-thunks';

import { RecoveryCodeCard } from './recovery-code-card';
import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';

interface RemovalSheetProps {
  recoveryCode: string;
  /** Without sync, the cloud copy can be old or gone. */
  wasSyncEnabled: boolean;
  /** `isConfirmed` is true once the cloud copy is removed, or kept with its code shown. */
  onClose(isConfirmed: boolean): void;
}

export function RemovalSheet({
  recoveryCode,
  wasSyncEnabled,
  onClose,
}: RemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardPress = useDoubleTapGuard();
  const provider = useProviderName();
  const [isCopyKept, setIsCopyKept] = useState(false);
  const { isBusy, errorMessage, runRequest } = useCloudRequest();

  async function removeCopy(): Promise<void> {
    await dispatch(removeCloudCopy());
    onClose(true);
  }

  return (
    <>
      {isCopyKept ? (
        <>
          <SheetHeader
            title={t('sync.removal.codeTitle')}
            message={t('sync.removal.codeMessage')}
          />
          <RecoveryCodeCard code={recoveryCode} background="background" />
          <Button
            label={t('sync.removal.codeConfirm')}
            variant="danger"
            onPress={() => guardPress(() => onClose(true))}
          />
        </>
      ) : (
        <>
          <SheetHeader
            title={t('sync.removal.title')}
            message={t(wasSyncEnabled ? 'sync.removal.message' : 'sync.removal.messageWhileOff', {
              provider,
            })}
          />
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('sync.removal.keep')}
            isDisabled={isBusy}
            onPress={() => guardPress(() => setIsCopyKept(true))}
          />
          <Button
            label={t('sync.removal.remove')}
            variant="secondaryDanger"
            isBusy={isBusy}
            onPress={() => void runRequest(removeCopy)}
          />
        </>
      )}
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={() => onClose(false)}
      />
    </>
  );
}
