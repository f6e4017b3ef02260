import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { IconButton } from '@/components/atoms/icon-button';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Draft } from '@/lib/drafts/draft';
import { MAX_PAGE_COUNT } from '@/lib/limits';
import { useAddPageMutation } from '@/store/scan-api';

import { CameraPanel } from './camera-panel';
import { CameraProblem, CameraProblemAction } from './camera-problem';
import { PAGE_STRIP_HEIGHT, PageStrip } from './page-strip';
import { ShutterBar } from './shutter-bar';
import type { CameraStatus } from './use-camera-status';
import type { ImportActions } from './use-import-actions';
import { useRemovePage } from './use-remove-page';
import { useShutter } from './use-shutter';

/** Larger text would take the camera's room on a short screen. */
const MAX_MESSAGE_FONT_SCALE = 1.4;

interface CaptureViewProps {
  draft: Draft;
  cameraStatus: CameraStatus;
  importActions: ImportActions;
  onSelectPage(pageId: string): void;
  onDone(): void;
}

export function CaptureView({
  draft,
  cameraStatus,
  importActions,
  onSelectPage,
  onDone,
}: CaptureViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [addPage] = useAddPageMutation();
  const removePage = useRemovePage(draft);
  const shutter = useShutter((photoUri) => addPage({ draftId: draft.id, photoUri }).unwrap());
  const isLargeText = useIsLargeText();
  const { state } = cameraStatus;
  const pageCount = draft.pages.length;
  const isFull = pageCount >= MAX_PAGE_COUNT;
  const pageCountText = t('common.pageCount', { count: pageCount });
  // At large text the count does not fit beside the shutter.
  const doneLabel =
    pageCount === 0 || isLargeText ? t('common.done') : t('scan.done', { count: pageCount });
  useAnnouncement(pageCount > 0 ? pageCountText : null);

  if (pageCount === 0 && (state === 'denied' || state === 'unavailable')) {
    const footer = (
      <>
        <CameraProblemAction problem={state} onRetry={cameraStatus.retryCamera} />
        <Button
          label={t('import.fromPhotos')}
          icon="image"
          variant="secondary"
          onPress={importActions.importPhotos}
        />
        <Button
          label={t('import.fromFiles')}
          icon="document"
          variant="secondary"
          onPress={importActions.importDocuments}
        />
      </>
    );
    return (
      <>
        <ScreenHeader backIcon="close" onBack={navigation.goBack} />
        <ScreenBody footer={footer}>
          <CameraProblem problem={state} />
        </ScreenBody>
      </>
    );
  }

  return (
    <>
      <CameraPanel
        title={
          state === 'available' && !isFull
            ? t('scan.pageNumber', { number: pageCount + 1 })
            : pageCountText
        }
        backIcon="close"
        onBack={navigation.goBack}
        cameraStatus={cameraStatus}
        shutter={shutter}
      />
      {isFull && (
        <AppText
          variant="secondary"
          color="textPrimary"
          isCentered
          maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
          style={styles.message}
        >
          {t('scan.pageLimit', { limit: MAX_PAGE_COUNT })}
        </AppText>
      )}
      {pageCount > 0 ? (
        <PageStrip pages={draft.pages} onSelectPage={onSelectPage} onRemovePage={removePage} />
      ) : (
        <View style={styles.hint}>
          <AppText
            variant="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
            style={styles.message}
          >
            {t('scan.hint')}
          </AppText>
        </View>
      )}
      <ShutterBar
        shutter={shutter}
        isDisabled={isFull}
        leading={
          <IconButton
            icon="image"
            label={t('import.title')}
            background="surface"
            isDisabled={isFull || shutter.isCapturing}
            onPress={importActions.showImportMenu}
          />
        }
        trailing={
          <Button
            label={doneLabel}
            isCompact
            isDisabled={pageCount === 0 || shutter.isCapturing}
            onPress={onDone}
            style={styles.doneButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The hint takes the strip's height, so the first photo does not resize the camera's picture.
  hint: { minHeight: PAGE_STRIP_HEIGHT, justifyContent: 'center' },
  doneButton: { minWidth: 88, paddingHorizontal: SPACING.sm },
  message: { paddingHorizontal: SPACING.xxxl, paddingTop: SPACING.md },
});
