import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AIStatusAction } from './ai-status-action';
import { AI_FEATURES, BASIC_FEATURES, FeatureList } from './feature-list';
import { useAIStatus, type AIStatus } from './use-ai-status';

function describeStatus(t: TFunction, status: AIStatus): { title: string; message: string } {
  switch (status) {
    case 'available':
    case 'checking':
      return { title: t(`aiStatus.${status}`), message: t(`aiStatus.${status}Message`) };
    case 'deviceNotSupported':
    case 'osTooOld':
    case 'languageNotSupported':
      return { title: t('aiStatus.unsupported'), message: t(`aiStatus.reasons.${status}`) };
    default:
      return {
        title: t(`aiStatus.pendingTitles.${status}`),
        message: t(`aiStatus.reasons.${status}`),
      };
  }
}

/** Whether AI works on this phone, why not, and what works regardless. */
export function AIStatusDetails(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useAIStatus();
  const isAvailable = status === 'available';
  const { title, message } = describeStatus(t, status);

  return (
    <>
      <View style={[styles.disc, { backgroundColor: colors[isAvailable ? 'success' : 'surface'] }]}>
        <Icon name="ai" size={30} color={isAvailable ? 'onPrimary' : 'textSecondary'} />
      </View>
      <AppText role="heading" aria-live="polite" variant="display" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      <AIStatusAction status={status} />
      {isAvailable ? (
        <FeatureList
          title={t('aiStatus.readyHeading')}
          features={[...AI_FEATURES, ...BASIC_FEATURES]}
          isAvailable
        />
      ) : (
        <>
          <FeatureList
            title={t('aiStatus.stillWorksHeading')}
            features={BASIC_FEATURES}
            isAvailable
          />
          <FeatureList
            title={t('aiStatus.needsAIHeading')}
            features={AI_FEATURES}
            isAvailable={false}
            footnote={status === 'deviceNotSupported' ? undefined : t('aiStatus.catchUp')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'flex-start',
    marginVertical: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.full,
  },
});
