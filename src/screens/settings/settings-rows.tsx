import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { ListRow } from '@/components/molecules/list-row';
import { useAction } from '@/hooks/use-action';
import { useMenu } from '@/hooks/use-menu';
import { countRemainingQuestions } from '@/lib/quota/quota';
import { abbreviateText, collapseWhitespace } from '@/lib/text/length';
import { useAIStatus } from '@/screens/ai-status/use-ai-status';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGetWorkProfileQuery } from '@/store/profile-api';
import { selectQuota } from '@/store/quota/quota-slice';
import { settingsChanged } from '@/store/settings-slice';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

const MAX_PROFILE_SUMMARY_LENGTH = 40;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function WorkProfileRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useGetWorkProfileQuery();
  const position = [profile?.department, profile?.role].filter(Boolean).join(' · ');
  const summary = position || profile?.organisation || profile?.duties;

  return (
    <ListRow
      icon="profile"
      title={t('workProfile.title')}
      subtitle={
        summary
          ? abbreviateText(collapseWhitespace(summary), MAX_PROFILE_SUMMARY_LENGTH)
          : t('settings.profileEmpty')
      }
      onPress={() => navigation.navigate('WorkProfile')}
    />
  );
}

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const count = countRemainingQuestions(useAppSelector(selectQuota));

  return (
    <ListRow
      icon="premium"
      title={t('subscription.title')}
      subtitle={isPremium ? t('settings.planPremium') : t('settings.planFree', { count })}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}

export function AIStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAIStatus();

  return (
    <ListRow
      icon="ai"
      title={t('aiStatus.title')}
      value={
        <AppText variant="overline" color={status === 'available' ? 'success' : 'textSecondary'}>
          {t(`aiStatus.markers.${status}`)}
        </AppText>
      }
      onPress={() => navigation.navigate('AIStatus')}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const showMenu = useMenu();
  const currentAppearance = useAppSelector((state) => state.settings.appearance);

  const options = APPEARANCES.map((appearance) => ({
    label: t(`settings.appearances.${appearance}`),
    isSelected: appearance === currentAppearance,
    onSelect: () => dispatch(settingsChanged({ appearance })),
  }));

  return (
    <ListRow
      icon="appearance"
      title={t('settings.appearance')}
      value={t(`settings.appearances.${currentAppearance}`)}
      onPress={() => runAction(() => showMenu({ title: t('settings.appearance'), options }))}
    />
  );
}
