import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenPlaceholder } from '@/components/organisms/screen-placeholder';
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

  return (
    <Screen>
      {item ? (
        <ItemView key={item.id} item={item} passage={passage} />
      ) : (
        <ScreenPlaceholder
          onBack={navigation.goBack}
          missingState={
            item === null && {
              icon: 'delete',
              title: t('item.missingTitle'),
              message: t('item.missingMessage'),
            }
          }
          isError={isError}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
