import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FadeIn } from '@/components/atoms/fade-in';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FadeIn style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
