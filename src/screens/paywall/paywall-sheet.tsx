import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { IconButton } from '@/components/atoms/icon-button';
import { Logo } from '@/components/atoms/logo';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

import { PremiumOffer } from './premium-offer';

/** In a narrower window a display heading wraps, and pushes the renewal terms out of view. */
const MIN_DISPLAY_HEADING_WIDTH = 360;

export function PaywallSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const title = t(isPremium ? 'paywall.successTitle' : 'paywall.title');
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_HEADING_WIDTH;
  useAnnouncement(title);

  return (
    <>
      <View style={styles.topRow}>
        <Logo width={52} background="surface" />
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <View style={styles.heading}>
        <AppText variant="overline" color={isPremium ? 'success' : 'textSecondary'}>
          {t('paywall.overline')}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
          {title}
        </AppText>
      </View>
      {isPremium ? (
        <>
          <AppText color="textSecondary" style={styles.message}>
            {t('paywall.successMessage')}
          </AppText>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <PremiumOffer onClose={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  close: { marginRight: -10 },
  heading: { gap: SPACING.xs },
  message: { paddingBottom: SPACING.sm },
});
