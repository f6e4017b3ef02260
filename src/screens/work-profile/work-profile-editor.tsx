import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { playHaptic } from '@/components/atoms/haptics';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useOverlays } from '@/hooks/use-overlays';
import { areProfilesEqual, findOverlongFields } from '@/lib/profile/profile-limits';
import { getChangedFields, type WorkProfile } from '@/lib/profile/work-profile';
import { useSaveWorkProfileMutation } from '@/store/profile-api';

import { WorkProfileFields } from './work-profile-fields';

export function WorkProfileEditor({ storedProfile }: { storedProfile: WorkProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();
  const { showToast } = useOverlays();
  const [saveWorkProfile, { isLoading: isSaving }] = useSaveWorkProfileMutation();
  // Only edited fields are held, so that Save keeps a field that sync has changed meanwhile.
  const [edits, setEdits] = useState<Partial<WorkProfile>>({});
  const isSaved = useRef(false);
  const profile = { ...storedProfile, ...edits };
  const hasChanges = !areProfilesEqual(profile, storedProfile);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    void runAction(async () => {
      const shouldDiscard = await confirm({
        title: t('workProfile.discardTitle'),
        confirmLabel: t('workProfile.discard'),
        cancelLabel: t('workProfile.keepEditing'),
        isDestructive: true,
      });
      if (shouldDiscard) navigation.dispatch(action);
    });
  });

  async function saveAndLeave(): Promise<void> {
    await saveWorkProfile(profile).unwrap();
    isSaved.current = true;
    playHaptic('save');
    showToast(t('workProfile.saved'));
    navigation.goBack();
  }

  return (
    <ScreenBody
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          isDisabled={!hasChanges || findOverlongFields(profile).length > 0}
          onPress={() => runAction(saveAndLeave)}
        />
      }
    >
      <AppText color="textSecondary">{t('workProfile.message')}</AppText>
      <WorkProfileFields
        profile={profile}
        onChange={(edited) => setEdits(getChangedFields(storedProfile, edited))}
      />
    </ScreenBody>
  );
}
