import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/molecules/list-row';

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        icon="infinite"
        title={t('paywall.questionsTitle')}
        subtitle={t('paywall.questionsMessage')}
      />
      <ListRow icon="noAds" title={t('paywall.noAdsTitle')} subtitle={t('paywall.noAdsMessage')} />
    </View>
  );
}
