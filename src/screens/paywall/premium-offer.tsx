import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { SPACING } from '@/constants/theme';
import { useGetProductQuery } from '@/store/subscription/product-api';

import { BillingNotice } from './billing-notice';
import { PremiumBenefits } from './premium-benefits';
import { PriceCard } from './price-card';
import { RenewalTerms } from './renewal-terms';
import { useBillingActions } from './use-billing-actions';

export function PremiumOffer({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { data: product, isError, isFetching, refetch } = useGetProductQuery();
  const { runningAction, result, purchase, restore } = useBillingActions();
  const isStoreUnreachable = isError && !isFetching;
  const isAwaitingStore = result === 'pending' || result === 'unconfirmed';

  return (
    <>
      <PremiumBenefits />
      {!isStoreUnreachable && <PriceCard product={product} />}
      <BillingNotice result={result ?? (isStoreUnreachable ? 'storeUnreachable' : null)} />
      <View style={styles.buttons}>
        {isStoreUnreachable ? (
          <Button label={t('common.tryAgain')} icon="refresh" onPress={refetch} />
        ) : (
          <Button
            label={t('paywall.buy')}
            isBusy={runningAction === 'purchase'}
            isDisabled={!product || isAwaitingStore || runningAction === 'restore'}
            onPress={purchase}
          />
        )}
        <Button
          label={t('subscription.restore')}
          variant="plain"
          isBusy={runningAction === 'restore'}
          isDisabled={runningAction === 'purchase'}
          onPress={restore}
        />
      </View>
      <RenewalTerms onLeave={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });
