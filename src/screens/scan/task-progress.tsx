import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/button';
import { IconTile } from '@/components/atoms/icon-tile';
import { Notice } from '@/components/molecules/notice';
import { PageImage } from '@/components/molecules/page-image';
import { ScreenBody } from '@/components/molecules/screen-body';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { TaskStatus } from './task-status';
import type { PageProgress } from './use-page-task';

function TaskPicture({ progress }: { progress: PageProgress }): ReactElement {
  const { fileStore } = useDependencies().library;
  return progress.stage === 'recognising' ? (
    <PageImage uri={fileStore.getUri(progress.imagePath)} variant="thumbnail" style={styles.page} />
  ) : (
    <IconTile icon={progress.unit === 'page' ? 'pdf' : 'download'} source="scan" size={72} />
  );
}

interface TaskProgressProps {
  progress: PageProgress;
  isCancelling: boolean;
  onCancel(): void;
}

export function TaskProgress({
  progress,
  isCancelling,
  onCancel,
}: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const unreadPageNumbers = progress.stage === 'recognising' ? progress.unreadPageNumbers : [];

  return (
    <ScreenBody
      contentStyle={styles.content}
      footer={
        <>
          {unreadPageNumbers.length > 0 && (
            <Notice
              tone="danger"
              message={t('scan.progress.unread', {
                count: unreadPageNumbers.length,
                number: unreadPageNumbers[0],
              })}
            />
          )}
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isBusy={isCancelling}
            onPress={onCancel}
          />
        </>
      }
    >
      {!isLargeText && <TaskPicture progress={progress} />}
      <TaskStatus progress={progress} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  page: { width: '56%', maxWidth: 240, aspectRatio: 3 / 4 },
});
