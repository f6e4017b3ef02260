import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Badge } from '@/components/atoms/badge';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';
import { usePaywall } from '@/screens/paywall/use-paywall';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

export function AdBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ads } = useDependencies().services;
  const isPremium = useAppSelector(selectIsPremium);
  const openPaywall = usePaywall();
  if (isPremium || !ads.bannerEnabled()) return null;

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable aria-label={t('houseAd.bannerLabel')} onPress={openPaywall} style={styles.banner}>
        <Badge label={t('houseAd.label')} />
        <AppText
          variant="secondary"
          color="textPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {t('houseAd.banner')}
        </AppText>
        <Icon name="chevronRight" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
