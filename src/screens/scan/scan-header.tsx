import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

interface ScanHeaderProps {
  title: string;
  backIcon: 'back' | 'close';
  onBack(): void;
  /** One icon button. */
  children?: ReactNode;
}

export function ScanHeader({ title, backIcon, onBack, children }: ScanHeaderProps): ReactElement {
  const heading = (
    <AppText role="heading" variant="overline" color="textPrimary" isCentered style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <ScreenHeader title={heading} backIcon={backIcon} onBack={onBack}>
      <View style={styles.action}>{children}</View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // Both styles mirror the leading side of the header, which keeps the title centred.
  title: { paddingLeft: SPACING.sm },
  action: { width: MIN_TARGET_SIZE },
});
