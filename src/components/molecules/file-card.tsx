import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { IconTile } from '@/components/atoms/icon-tile';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface FileCardProps {
  title: string;
  details: string;
  /** In 0..1. Shows a bar and a percentage. */
  progress?: number | null;
  /** A control or a marker at the trailing edge. */
  children?: ReactNode;
}

/** An export file, while it is planned, written or read. */
export function FileCard({
  title,
  details,
  progress = null,
  children,
}: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && <IconTile icon="archive" />}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={isLargeText ? 6 : 3}>
            {title}
          </AppText>
          <AppText variant="mono">{details}</AppText>
        </View>
        {progress !== null && (
          <AppText aria-hidden variant="mono" color="textPrimary">
            {t('transfer.percentage', { value: Math.floor(progress * 100) })}
          </AppText>
        )}
        {children}
      </View>
      {progress !== null && <ProgressBar label={title} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
