import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import type { PageKey } from '@/lib/scan/page-rows';
import { useRetakePageMutation } from '@/store/scan-api';

import { CameraPanel } from './camera-panel';
import { ShutterBar } from './shutter-bar';
import type { CameraStatus } from './use-camera-status';
import { useShutter } from './use-shutter';

interface RetakeViewProps {
  pageKey: PageKey;
  pageNumber: number;
  cameraStatus: CameraStatus;
  onClose(): void;
}

/** The page keeps its photo until the new one is stored. */
export function RetakeView({
  pageKey,
  pageNumber,
  cameraStatus,
  onClose,
}: RetakeViewProps): ReactElement {
  const { t } = useTranslation();
  const [retakePage] = useRetakePageMutation();
  const shutter = useShutter(async (photoUri) => {
    await retakePage({ ...pageKey, photoUri }).unwrap();
    onClose();
  });

  return (
    <>
      <CameraPanel
        title={t('scan.retakeTitle', { number: pageNumber })}
        backIcon="back"
        onBack={onClose}
        cameraStatus={cameraStatus}
        shutter={shutter}
      />
      <ShutterBar
        shutter={shutter}
        leading={
          <Button
            label={t('common.cancel')}
            variant="plain"
            isCompact
            isDisabled={shutter.isCapturing}
            onPress={onClose}
          />
        }
      />
    </>
  );
}
