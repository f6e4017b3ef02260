import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { PageProgress } from './use-page-task';

/** Says which page or file is in progress, above a progress bar. */
export function TaskStatus({ progress }: { progress: PageProgress }): ReactElement {
  const { t } = useTranslation();
  const { number, count } = progress;
  const isImporting = progress.stage === 'importing';
  const title = t(`scan.progress.${isImporting ? progress.unit : progress.stage}`, {
    number,
    count,
  });
  const fileName = isImporting ? progress.fileName : null;
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {/* The current page counts as half done, so the bar of a single page is not empty. */}
      <ProgressBar label={title} progress={(number - 0.5) / count} color="scan" />
      <AppText variant="secondary" isCentered numberOfLines={2}>
        {fileName ?? t('scan.progress.onDevice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: SPACING.md },
});
