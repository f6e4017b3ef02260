import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from './badge';

/** Marks a value that AI chose. The view keeps the badge from shrinking beside a long name. */
export function AIMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Badge icon="ai" isMono label={t('item.aiMarker')} />
    </View>
  );
}
