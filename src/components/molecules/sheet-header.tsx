import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface SheetHeaderProps {
  title: string;
  overline?: string;
  message?: string;
}

export function SheetHeader({ title, overline, message }: SheetHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {overline && <AppText variant="overline">{overline}</AppText>}
      <AppText role="heading" variant="title" numberOfLines={4}>
        {title}
      </AppText>
      {message && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
