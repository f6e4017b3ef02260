import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Icon, type IconName } from '@/components/atoms/icon';
import { IconButton } from '@/components/atoms/icon-button';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const TONES = {
  neutral: { icon: 'info', color: 'textSecondary' },
  danger: { icon: 'alert', color: 'danger' },
  success: { icon: 'checkCircle', color: 'success' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onDismiss?(): void;
  /** Actions, as chips or compact buttons. */
  children?: ReactNode;
}

/** An inline message that stays until its cause is gone. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const hasIcon = !useIsLargeText() || tone !== 'neutral';
  useAnnouncement(tone === 'neutral' ? null : message);

  return (
    <Card background="surfaceRecessed" style={styles.notice}>
      {hasIcon && <Icon name={icon ?? TONES[tone].icon} size={20} color={TONES[tone].color} />}
      <View style={styles.content}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant="secondary" color={title ? 'textSecondary' : 'textPrimary'}>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -6,
  },
  dismiss: { margin: -SPACING.md },
});
