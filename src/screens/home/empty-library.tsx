import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/molecules/empty-state';

import { SourceTiles } from './source-tiles';

/** In a shorter window, the illustration would push the message under the capture bar. */
const MIN_ILLUSTRATED_HEIGHT = 640;

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  if (height < MIN_ILLUSTRATED_HEIGHT * fontScale) return <EmptyState title={t('home.empty')} />;

  return (
    <EmptyState
      illustration={<SourceTiles />}
      title={t('home.empty')}
      aside={t('home.emptyAside')}
    />
  );
}
