import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/molecules/notice';
import { GUTTER, SPACING } from '@/constants/theme';
import { getErrorCode } from '@/services/coded-error';

/** Stays above the form. At large text it scrolls, so that the form keeps most of the screen. */
export function StorageErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const isDiskFull = getErrorCode(error) === 'diskFull';
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.frame}>
      <Notice tone="danger" message={t(isDiskFull ? 'editor.diskFull' : 'editor.saveFailed')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    marginHorizontal: GUTTER,
    marginBottom: SPACING.sm,
  },
});
