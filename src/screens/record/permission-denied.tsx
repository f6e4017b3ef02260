import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import type { RecordingPermission } from '@/services/recording-permissions';

interface PermissionDeniedProps {
  permission: RecordingPermission;
  onRecordAudioOnly(): void;
  /** Present when there is a paused memo to return to. */
  onReturnToMemo?(): void;
}

export function PermissionDenied({
  permission,
  onRecordAudioOnly,
  onReturnToMemo,
}: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies().services;
  const runAction = useAction();

  const footer = (
    <>
      <Button
        label={t('common.openSettings')}
        onPress={() => runAction(() => systemSettings.openAppSettings())}
      />
      {permission === 'speech' && (
        <Button
          label={t('record.denied.recordAudioOnly')}
          variant="secondary"
          icon="voice"
          onPress={onRecordAudioOnly}
        />
      )}
      {onReturnToMemo && (
        <Button label={t('record.denied.returnToMemo')} variant="plain" onPress={onReturnToMemo} />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <EmptyState
        icon={permission === 'microphone' ? 'micOff' : 'voice'}
        source="voice"
        title={t(`record.denied.${permission}.title`)}
        message={t(`record.denied.${permission}.message`)}
      />
    </ScreenBody>
  );
}
