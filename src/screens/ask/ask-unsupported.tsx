import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { Chip } from '@/components/atoms/chip';
import { EmptyState } from '@/components/molecules/empty-state';
import { Notice } from '@/components/molecules/notice';

/** The compact form follows earlier answers in the thread. */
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
      <Notice {...text}>
        <Chip icon="search" {...search} />
        <Chip {...explanation} />
      </Notice>
    );
  }

  return (
    <EmptyState icon="ai" {...text}>
      <Button icon="search" {...search} />
      <Button variant="plain" {...explanation} />
    </EmptyState>
  );
}
