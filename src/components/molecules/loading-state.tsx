import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/atoms/fade-in';
import { Spinner } from '@/components/atoms/spinner';
import { SPACING } from '@/constants/theme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <FadeIn style={styles.container}>
      <Spinner label={t('common.loading')} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
