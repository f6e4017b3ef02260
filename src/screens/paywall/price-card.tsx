import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Spinner } from '@/components/atoms/spinner';
import { FONTS, SPACING } from '@/constants/theme';
import type { Product } from '@/services/billing-service';

/** `product` is undefined while it loads. */
export function PriceCard({ product }: { product: Product | undefined }): ReactElement {
  const { t } = useTranslation();

  if (!product) {
    return (
      <Card background="background" style={styles.card}>
        <AppText color="textSecondary">{t('paywall.loadingPrice')}</AppText>
        <Spinner label={t('common.loading')} />
      </Card>
    );
  }

  const { count, unit } = product.period;
  return (
    <Card background="background" style={styles.card}>
      <AppText variant="rowTitle">
        {count === 1 ? t(`paywall.plans.${unit}`) : t('paywall.otherPlan')}
      </AppText>
      <AppText style={styles.price}>
        {t(`paywall.prices.${unit}`, { price: product.price, count })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 14,
  },
  price: { fontFamily: FONTS.monoMedium },
});
