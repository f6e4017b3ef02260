import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { FadeIn } from '@/components/atoms/fade-in';
import type { IconName } from '@/components/atoms/icon';
import { IconTile } from '@/components/atoms/icon-tile';
import { SPACING } from '@/constants/theme';
import type { ItemSource } from '@/lib/items/item-content';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A handwritten remark. */
  aside?: string;
  icon?: IconName;
  source?: ItemSource;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty, denied, unsupported or failed state. */
export function EmptyState({
  title,
  message,
  aside,
  icon,
  source,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const picture = illustration ?? (icon && <IconTile icon={icon} source={source} size={72} />);
  return (
    <FadeIn style={styles.container}>
      {picture && <View style={styles.illustration}>{picture}</View>}
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {aside && (
        <AppText variant="aside" isCentered>
          {aside}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  illustration: { paddingBottom: SPACING.xs },
  text: { maxWidth: 330 },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
