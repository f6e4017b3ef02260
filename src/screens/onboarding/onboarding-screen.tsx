import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/button';
import { FadeIn } from '@/components/atoms/fade-in';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import type { WorkProfile } from '@/lib/profile/work-profile';
import { AIStatusDetails } from '@/screens/ai-status/ai-status-details';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from '@/store/settings-slice';

import { PrivacyPage } from './privacy-page';
import { ProfilePage } from './profile-page';
import { StepHeader, type Step } from './step-header';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardPress = useDoubleTapGuard();
  const [step, setStep] = useState<Step>(1);
  const [editedProfile, setEditedProfile] = useState<WorkProfile | null>(null);
  const goBack = (): void => setStep(step === 3 ? 2 : 1);
  const finishOnboarding = (): void => void dispatch(settingsChanged({ onboarded: true }));
  useAndroidBack(goBack, step > 1);

  return (
    <Screen>
      <StepHeader step={step} onBack={goBack} />
      <FadeIn key={step} style={styles.page}>
        {step === 1 && <PrivacyPage onContinue={() => guardPress(() => setStep(2))} />}
        {step === 2 && (
          <ProfilePage
            editedProfile={editedProfile}
            onChange={setEditedProfile}
            onContinue={() => guardPress(() => setStep(3))}
          />
        )}
        {step === 3 && (
          <ScreenBody
            footer={
              <Button label={t('onboarding.start')} onPress={() => guardPress(finishOnboarding)} />
            }
          >
            <AIStatusDetails />
          </ScreenBody>
        )}
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
