import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { ScreenBody } from '@/components/molecules/screen-body';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { areProfilesEqual, findOverlongFields } from '@/lib/profile/profile-limits';
import { EMPTY_WORK_PROFILE, type WorkProfile } from '@/lib/profile/work-profile';
import { WorkProfileFields } from '@/screens/work-profile/work-profile-fields';
import { useGetWorkProfileQuery, useSaveWorkProfileMutation } from '@/store/profile-api';

import { PageHeading } from './page-heading';

interface ProfilePageProps {
  /** Null until the user types. */
  editedProfile: WorkProfile | null;
  onChange(profile: WorkProfile): void;
  onContinue(): void;
}

export function ProfilePage({
  editedProfile,
  onChange,
  onContinue,
}: ProfilePageProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  // A first run that was killed after this page has stored a profile.
  const { data: storedProfile = EMPTY_WORK_PROFILE } = useGetWorkProfileQuery();
  const [saveWorkProfile] = useSaveWorkProfileMutation();
  const profile = editedProfile ?? storedProfile;

  async function saveAndContinue(): Promise<void> {
    // Saving an untouched form would replace the profile of the user's other devices at first sync.
    if (!areProfilesEqual(profile, storedProfile)) await saveWorkProfile(profile).unwrap();
    onContinue();
  }

  const footer = (
    <View style={styles.buttons}>
      <Button label={t('onboarding.skip')} variant="secondary" onPress={onContinue} />
      <Button
        label={t('common.continue')}
        isDisabled={findOverlongFields(profile).length > 0}
        onPress={() => runAction(saveAndContinue)}
        style={styles.continue}
      />
    </View>
  );

  return (
    <ScreenBody footer={footer}>
      <PageHeading
        overline={t('onboarding.profileOverline')}
        title={t('onboarding.profileTitle')}
        message={t('onboarding.profileMessage')}
      />
      <WorkProfileFields profile={profile} onChange={onChange} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  continue: { flex: 1 },
});
