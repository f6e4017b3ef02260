import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Icon } from '@/components/atoms/icon';
import { IconButton } from '@/components/atoms/icon-button';
import { Logo } from '@/components/atoms/logo';
import { EmptyState } from '@/components/molecules/empty-state';
import { FileCard } from '@/components/molecules/file-card';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useTransferErrorMessage } from '@/hooks/use-transfer-error-message';
import type { ExportPart, ExportResult } from '@/lib/archive/export-library';
import { formatFileSize } from '@/lib/share/file-size';

import { useExportDelivery } from './use-export-delivery';

function SavedMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('export.partSaved')} style={styles.marker}>
      <Icon name="checkCircle" color="success" />
    </View>
  );
}

interface SaveExportStepProps {
  result: ExportResult;
}

export function SaveExportStep({ result }: SaveExportStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedPaths, isSaving, error, saveParts, sharePart } = useExportDelivery(result);
  const getErrorMessage = useTransferErrorMessage();
  const { parts, missingFileCount } = result;
  const onlyPart = parts.length === 1 ? parts[0] : undefined;
  const isSaved = savedPaths.length === parts.length;
  const status = isSaved ? 'saved' : 'ready';
  const confirmation = t('export.confirmLeave', { returnObjects: true });
  useLeaveConfirmation(isSaved ? null : { ...confirmation, isDestructive: true });
  useAnnouncement(t(`export.${status}.title`));

  function describePart({ size }: ExportPart, index: number): string {
    const name = onlyPart
      ? t('export.oneFile')
      : t('export.part', { partNumber: index + 1, partCount: parts.length });
    return `${name} · ${formatFileSize(size)}`;
  }

  function renderPartControl({ path, name }: ExportPart): ReactElement | null {
    if (savedPaths.includes(path)) return <SavedMarker />;
    if (onlyPart) return null;
    const label = t('export.sharePart', { name });
    return <IconButton icon="share" label={label} onPress={() => sharePart(path)} />;
  }

  const footer = isSaved ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <>
      {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button label={t('export.save')} icon="category" isBusy={isSaving} onPress={saveParts} />
      {onlyPart && (
        <Button
          label={t('export.share')}
          icon="share"
          variant="secondary"
          onPress={() => sharePart(onlyPart.path)}
        />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <EmptyState
        illustration={<Logo width={88} />}
        title={t(`export.${status}.title`)}
        message={t(`export.${status}.message`, { count: parts.length })}
      />
      {missingFileCount > 0 && (
        <Notice icon="fileError" message={t('export.missingFiles', { count: missingFileCount })} />
      )}
      {parts.map((part, index) => (
        <FileCard key={part.path} title={describePart(part, index)} details={part.name}>
          {renderPartControl(part)}
        </FileCard>
      ))}
    </ScreenBody>
  );
}

// As wide as the button that it replaces.
const styles = StyleSheet.create({ marker: { width: MIN_TARGET_SIZE, alignItems: 'center' } });
