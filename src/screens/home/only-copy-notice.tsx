import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useCountItemsQuery } from '@/store/items-api';
import { selectSettings, settingsChanged } from '@/store/settings-slice';
import { selectIsOnlyCopy } from '@/store/transfer-api';

const MIN_ITEM_COUNT = 10;

export function OnlyCopyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnlyCopy = useAppSelector(selectIsOnlyCopy);
  const { isOnlyCopyNoticeDismissed } = useAppSelector(selectSettings);
  const { data: itemCount = 0 } = useCountItemsQuery();
  if (!isOnlyCopy || isOnlyCopyNoticeDismissed || itemCount < MIN_ITEM_COUNT) return null;

  return (
    <Notice
      icon="phone"
      title={t('onlyCopy.title')}
      message={t('onlyCopy.message')}
      onDismiss={() => dispatch(settingsChanged({ isOnlyCopyNoticeDismissed: true }))}
    >
      <Chip label={t('onlyCopy.sync')} icon="cloud" onPress={() => navigation.navigate('Sync')} />
      <Chip
        label={t('onlyCopy.export')}
        icon="export"
        onPress={() => navigation.navigate('Export')}
      />
    </Notice>
  );
}
