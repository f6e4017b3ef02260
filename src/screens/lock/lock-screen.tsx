import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Logo } from '@/components/atoms/logo';
import { Notice } from '@/components/molecules/notice';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import { SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLock } from '@/store/lock/lock-slice';
import { unlockApp } from '@/store/lock/lock-thunks';

import { getBiometricsIcon } from './get-biometrics-icon';
import { useEnrolledBiometrics } from './use-enrolled-biometrics';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const { lastOutcome, lockCount } = useAppSelector(selectLock);
  const biometrics = useEnrolledBiometrics();
  const isLargeText = useIsLargeText();
  const failure = lastOutcome === 'failed' || lastOutcome === 'lockedOut' ? lastOutcome : null;
  // At large text, a hint and a failure together would push Retry off a small screen.
  const hasHint = biometrics !== undefined && !(failure && isLargeText);
  useAndroidBack(() => BackHandler.exitApp());

  function showPrompt(): void {
    const text = { promptMessage: t('lock.unlockPrompt'), cancelLabel: t('common.cancel') };
    void dispatch(unlockApp(text));
  }

  const handleLock = useEffectEvent(showPrompt);
  useEffect(() => handleLock(), [lockCount]);

  // A hidden field can take the focus while the app is locked, and its keyboard suggests content.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const footer = (
    <>
      {failure && <Notice tone="danger" message={t(`lock.${failure}`)} />}
      <Button label={t('common.retry')} icon={getBiometricsIcon(biometrics)} onPress={showPrompt} />
    </>
  );

  // The provider takes the status bar back from a dark screen under the lock.
  return (
    <ThemeProvider appearance={scheme}>
      <Screen>
        <ScreenBody footer={footer} contentStyle={styles.content}>
          <Logo width={88} />
          <AppText role="heading" variant="display" isCentered style={styles.title}>
            {t('lock.title')}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.hint}>
            {hasHint && t(`lock.hints.${biometrics ?? 'passcode'}`)}
          </AppText>
        </ScreenBody>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  title: { paddingTop: SPACING.md },
  hint: { minHeight: 24 },
});
