import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { FileCard } from '@/components/molecules/file-card';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { LibraryContents } from '@/components/organisms/library-contents';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useTransferErrorMessage } from '@/hooks/use-transfer-error-message';
import type { OpenedArchive } from '@/lib/archive/open-archive';
import { formatFileSize } from '@/lib/share/file-size';

interface PreviewArchiveStepProps {
  archive: OpenedArchive;
  progress: number | null;
  error: unknown;
  onRestore(): void;
  onCancel(): void;
  onChoose(): void;
}

export function PreviewArchiveStep({
  archive,
  progress,
  error,
  onRestore,
  onCancel,
  onChoose,
}: PreviewArchiveStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useTransferErrorMessage();
  const guardPress = useDoubleTapGuard();
  const { exportedAt, partNumber, partCount } = archive.manifest;
  const isRunning = progress !== null;
  const title = isRunning ? t('restore.restoring') : archive.name;
  const exportTime = dayjs(exportedAt).format(t('dates.dateTimeWithYear'));
  const details = `${formatFileSize(archive.size)} · ${exportTime}`;
  useAnnouncement(title);

  const footer = isRunning ? (
    <Button label={t('common.cancel')} variant="secondary" onPress={() => guardPress(onCancel)} />
  ) : (
    <>
      <Button label={t('restore.start')} icon="download" onPress={() => guardPress(onRestore)} />
      <Button
        label={t('restore.chooseAnother')}
        variant="plain"
        onPress={() => guardPress(onChoose)}
      />
    </>
  );

  // The key scrolls back to the top, where the progress and a failure are shown.
  return (
    <ScreenBody key={String(isRunning)} footer={footer}>
      {error !== null && (
        <Notice tone="danger" title={t('restore.failed')} message={getErrorMessage(error)} />
      )}
      <FileCard
        title={title}
        details={isRunning ? t('transfer.keepOpen') : details}
        progress={progress}
      />
      {partCount > 1 && <Notice message={t('restore.part', { partNumber, partCount })} />}
      <LibraryContents contents={archive.contents} footnote={t('restore.footnote')} />
    </ScreenBody>
  );
}
