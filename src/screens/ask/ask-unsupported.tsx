import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Chip } from '@/components/atoms/chip';
import { EmptyState } from '@/components/molecules/empty-state';
import { Notice } from '@/components/molecules/notice';
import { GUTTER, SPACING } from '@/constants/theme';

/** The compact form stands in for the composer, below earlier answers. */
export function AskUnsupported({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = { title: t('ask.unsupportedTitle'), message: t('ask.unsupportedMessage') };
  const search = {
    label: t('ask.searchByKeyword'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
  };
  const explanation = { label: t('ask.why'), onPress: () => navigation.navigate('AIStatus') };

  if (isCompact) {
    return (
      <View style={styles.notice}>
        <Notice {...text}>
          <Chip icon="search" {...search} />
          <Chip {...explanation} />
        </Notice>
      </View>
    );
  }

  return (
    <EmptyState icon="ai" {...text}>
      <Button icon="search" {...search} />
      <Button variant="plain" {...explanation} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
