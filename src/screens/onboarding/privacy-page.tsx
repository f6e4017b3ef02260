import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { ScreenBody } from '@/components/molecules/screen-body';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { PageHeading } from './page-heading';
import { PrivacyIllustration } from './privacy-illustration';

const MIN_HEIGHT_FOR_FULL_PAGE = 740;

export function PrivacyPage({ onContinue }: { onContinue(): void }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_PAGE;
  const isLargeText = useIsLargeText();

  return (
    <ScreenBody footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      {!isLargeText && (
        <View style={styles.illustration}>
          <PrivacyIllustration isCompact={isCompact} />
        </View>
      )}
      <PageHeading
        overline={t('onboarding.privacyOverline')}
        title={t('onboarding.privacyTitle')}
        message={t('onboarding.privacyMessage')}
      />
      {!isCompact && !isLargeText && (
        <AppText variant="aside">{t('onboarding.privacyAside')}</AppText>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xl,
  },
});
