import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/icon-button';
import type { Draft, DraftPage } from '@/lib/drafts/draft';
import { useRetakePageMutation } from '@/store/scan-api';

import { CameraPanel } from './camera-panel';
import { PageStrip } from './page-strip';
import { ShutterBar } from './shutter-bar';
import type { CameraStatus } from './use-camera-status';
import { useShutter } from './use-shutter';

interface RetakeViewProps {
  draft: Draft;
  page: DraftPage;
  cameraStatus: CameraStatus;
  onSelectPage(pageId: string): void;
  onStored(): void;
  onCancel(): void;
}

/** The page keeps its photo until the new one is stored. */
export function RetakeView({
  draft,
  page,
  cameraStatus,
  onSelectPage,
  onStored,
  onCancel,
}: RetakeViewProps): ReactElement {
  const { t } = useTranslation();
  const [retakePage] = useRetakePageMutation();
  const shutter = useShutter(async (photoUri) => {
    await retakePage({ draftId: draft.id, pageId: page.id, photoUri }).unwrap();
    onStored();
  });

  return (
    <>
      <CameraPanel
        title={t('scan.retakeTitle', { number: draft.pages.indexOf(page) + 1 })}
        backIcon="back"
        onBack={onCancel}
        cameraStatus={cameraStatus}
        shutter={shutter}
      />
      <PageStrip pages={draft.pages} selectedPageId={page.id} onSelectPage={onSelectPage} />
      <ShutterBar
        shutter={shutter}
        leading={
          <IconButton
            icon="close"
            label={t('common.cancel')}
            background="surface"
            isDisabled={shutter.isCapturing}
            onPress={onCancel}
          />
        }
      />
    </>
  );
}
