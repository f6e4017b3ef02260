import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import type { StackRoutes } from '@/navigation/routes';
import { useGetItemQuery } from '@/store/items-api';

import { ItemView } from './item-view';

export function ItemScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Item'>): ReactElement {
  const { t } = useTranslation();
  const { itemId, passage } = route.params;
  const { currentData: item, isError, refetch } = useGetItemQuery(itemId);

  if (item) {
    return (
      <Screen>
        <ItemView key={item.id} item={item} passage={passage} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      {isError && item === undefined && <LoadError onRetry={refetch} />}
      {!isError && item === undefined && <LoadingState />}
      {item === null && (
        <EmptyState icon="delete" title={t('item.missingTitle')} message={t('item.missingMessage')}>
          <Button label={t('item.goBack')} isCompact onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
