import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { GUTTER, SPACING } from '@/constants/theme';

export interface ScreenHeaderProps {
  /** A string is the screen's heading; an element is shown as it is. */
  title?: ReactNode;
  /** Without it, the header is that of a tab and has a large title. */
  onBack?(): void;
  backIcon?: 'back' | 'close';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  backIcon = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, !onBack && styles.tabHeader]}>
      {onBack && <IconButton icon={backIcon} label={t(`common.${backIcon}`)} onPress={onBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // An icon button has 10 pt around its icon, which puts the icon on the gutter.
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  tabHeader: { paddingLeft: GUTTER },
  title: { flex: 1, paddingRight: SPACING.sm },
});
