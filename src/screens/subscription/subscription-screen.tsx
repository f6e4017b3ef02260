import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Badge } from '@/components/atoms/badge';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { Spinner } from '@/components/atoms/spinner';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useOverlays } from '@/hooks/use-overlays';
import { BillingNotice } from '@/screens/paywall/billing-notice';
import { PremiumBenefits } from '@/screens/paywall/premium-benefits';
import { useBillingActions } from '@/screens/paywall/use-billing-actions';
import { usePaywall } from '@/screens/paywall/use-paywall';
import { QuotaBadge } from '@/screens/quota/quota-badge';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

function PlanCard({ isPremium }: { isPremium: boolean }): ReactElement {
  const { t } = useTranslation();
  const plan = isPremium ? 'premium' : 'free';

  return (
    <Card style={styles.plan}>
      <View style={styles.planHeader}>
        <AppText variant="overline">{t('subscription.planOverline')}</AppText>
        {isPremium && (
          <Badge label={t('subscription.active')} color="success" background="background" isMono />
        )}
        <QuotaBadge />
      </View>
      <AppText variant="display">{t(`subscription.${plan}`)}</AppText>
      <AppText color="textSecondary">{t(`subscription.${plan}Message`)}</AppText>
    </Card>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useDependencies().services;
  const { showToast } = useOverlays();
  const runAction = useAction();
  const openPaywall = usePaywall();
  const isPremium = useAppSelector(selectIsPremium);
  const { runningAction, result, restore } = useBillingActions();
  // A purchase or a lapse since the restore makes its message untrue.
  const isResultStale = result === (isPremium ? 'nothingToRestore' : 'restored');

  function openManagement(): Promise<void> {
    return billing
      .openSubscriptionManagement()
      .catch(() => showToast(t('subscription.results.storeUnreachable')));
  }

  const footer = (
    <>
      {!isResultStale && <BillingNotice result={result} />}
      {!isPremium && <Button label={t('subscription.upgrade')} onPress={openPaywall} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('subscription.title')} onBack={navigation.goBack} />
      <ScreenBody footer={footer}>
        <PlanCard isPremium={isPremium} />
        <ListGroup title={t('subscription.premiumHeading')}>
          <PremiumBenefits />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="settings"
            title={t('subscription.manage')}
            subtitle={t('subscription.manageHint')}
            onPress={() => runAction(openManagement)}
          />
          {/* Last, so that its result is next to it when the footer scrolls with the content. */}
          <ListRow
            icon="refresh"
            title={t('subscription.restore')}
            value={runningAction && <Spinner label={t('common.loading')} />}
            hasChevron={false}
            onPress={restore}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.xs },
  planHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
