import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { FileCard } from '@/components/molecules/file-card';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { LibraryContents } from '@/components/organisms/library-contents';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useLongTask } from '@/hooks/use-long-task';
import { useTransferErrorMessage } from '@/hooks/use-transfer-error-message';
import { hasNoContents, PART_LIMITS } from '@/lib/archive/archive-format';
import { exportLibrary, type ExportResult } from '@/lib/archive/export-library';
import { formatFileSize } from '@/lib/share/file-size';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings-slice';

import { useLibrarySize } from './use-library-size';

interface CreateExportStepProps {
  onCreated(result: ExportResult): void;
}

export function CreateExportStep({ onCreated }: CreateExportStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useDependencies();
  const { lastExportAt } = useAppSelector(selectSettings);
  const { size, isError, refetch } = useLibrarySize();
  const { progress, error, runTask, cancelTask } = useLongTask();
  const getErrorMessage = useTransferErrorMessage();
  const guardPress = useDoubleTapGuard();
  const isRunning = progress !== null;
  useLeaveConfirmation(isRunning ? t('export.confirmStop', { returnObjects: true }) : null);
  useAnnouncement(isRunning ? t('export.creating') : null);

  function createExport(): void {
    void runTask(async (options) => onCreated(await exportLibrary(library, options)));
  }

  if (!size) {
    return <ScreenBody>{isError ? <LoadError onRetry={refetch} /> : <LoadingState />}</ScreenBody>;
  }
  if (hasNoContents(size)) {
    return (
      <ScreenBody>
        <EmptyState icon="archive" {...t('export.empty', { returnObjects: true })}>
          <Button
            label={t('common.goHome')}
            isCompact
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </EmptyState>
      </ScreenBody>
    );
  }

  const plannedFiles = size.exportSize > PART_LIMITS.maxSize ? 'severalFiles' : 'oneFile';
  const lastExport =
    lastExportAt === null
      ? t('export.neverExported')
      : t('export.lastExport', { date: dayjs(lastExportAt).format(t('dates.dateWithYear')) });

  // The key scrolls back to the top, where the progress and a failure are shown.
  return (
    <ScreenBody
      key={String(isRunning)}
      footer={
        isRunning ? (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => guardPress(cancelTask)}
          />
        ) : (
          <Button
            label={t('export.create')}
            icon="export"
            onPress={() => guardPress(createExport)}
          />
        )
      }
    >
      {error !== null && (
        <Notice tone="danger" title={t('export.failed')} message={getErrorMessage(error)} />
      )}
      <FileCard
        title={t(isRunning ? 'export.creating' : `export.${plannedFiles}`)}
        details={
          isRunning ? t('transfer.keepOpen') : `${formatFileSize(size.exportSize)} · ${lastExport}`
        }
        progress={progress}
      />
      <Notice icon="lock" {...t('export.notEncrypted', { returnObjects: true })} />
      <LibraryContents contents={size} footnote={t('export.footnote')} />
    </ScreenBody>
  );
}
