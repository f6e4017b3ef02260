import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Badge } from '@/components/atoms/badge';
import { Button } from '@/components/atoms/button';
import { FadeIn } from '@/components/atoms/fade-in';
import { Icon, type IconName } from '@/components/atoms/icon';
import { IconButton } from '@/components/atoms/icon-button';
import { Logo } from '@/components/atoms/logo';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { GUTTER, RADII, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { useAdCountdown } from './use-ad-countdown';

const DURATION_SEC = 15;

const SLIDES = [
  { name: 'questions', icon: 'infinite', startSec: 0 },
  { name: 'noAds', icon: 'noAds', startSec: 5 },
  { name: 'privacy', icon: 'shield', startSec: 10 },
] as const;

function SlideIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.illustration}>
      <Logo width={168} />
      <View
        style={[styles.disc, { backgroundColor: colors.primary, borderColor: colors.background }]}
      >
        <Icon name={icon} size={30} color="onPrimary" />
      </View>
    </View>
  );
}

export function RewardedAdScreen({ onClose }: { onClose(rewarded: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const elapsedSec = useAdCountdown(DURATION_SEC);
  const isComplete = elapsedSec === DURATION_SEC;
  const slide = SLIDES.findLast(({ startSec }) => startSec <= elapsedSec) ?? SLIDES[0];
  const status = t(isComplete ? 'houseAd.rewardEarned' : 'houseAd.rewardPending');
  const closeAd = (): void => onClose(isComplete);
  useAndroidBack(closeAd);
  useAnnouncement(status);

  const footer = (
    <View style={styles.footer}>
      <AppText variant="secondary" color={isComplete ? 'success' : 'textSecondary'} isCentered>
        {status}
      </AppText>
      <Button label={t('houseAd.collect')} isDisabled={!isComplete} onPress={closeAd} />
    </View>
  );

  return (
    <Screen>
      <View style={styles.header}>
        <Badge label={t('houseAd.label')} background="surface" />
        <View style={styles.progress}>
          <ProgressBar label={t('houseAd.progress')} progress={elapsedSec / DURATION_SEC} />
        </View>
        <View style={styles.countdown}>
          {isComplete ? (
            <Icon name="checkCircle" size={20} color="success" />
          ) : (
            <AppText role="timer" variant="mono">
              {t('houseAd.countdown', { seconds: DURATION_SEC - elapsedSec })}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label={t('houseAd.close')} onPress={closeAd} />
      </View>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        {!isLargeText && <SlideIllustration icon={slide.icon} />}
        <AppText variant="overline">{t('paywall.overline')}</AppText>
        <FadeIn key={slide.name} style={styles.slide}>
          <AppText role="heading" variant="display" isCentered>
            {t(`houseAd.slides.${slide.name}.title`)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t(`houseAd.slides.${slide.name}.message`)}
          </AppText>
        </FadeIn>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  progress: { flex: 1, paddingHorizontal: SPACING.md },
  countdown: { minWidth: 32, alignItems: 'flex-end' },
  content: { alignItems: 'center', justifyContent: 'center' },
  illustration: { marginBottom: SPACING.xxxl },
  disc: {
    position: 'absolute',
    right: -SPACING.md,
    bottom: -SPACING.xl,
    padding: 14,
    borderWidth: 5,
    borderRadius: RADII.full,
  },
  // Slides differ in length, and a fixed minimum keeps the logo still.
  slide: { minHeight: 124, maxWidth: 330, gap: SPACING.sm },
  footer: { gap: SPACING.md },
});
