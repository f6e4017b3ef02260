import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/atoms/toggle';
import { ListRow } from '@/components/molecules/list-row';
import { useOverlays } from '@/hooks/use-overlays';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { disableLock, enableLock } from '@/store/lock/lock-thunks';

import { getBiometricsIcon } from './get-biometrics-icon';
import { useEnrolledBiometrics } from './use-enrolled-biometrics';

export function LockSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const isEnabled = useAppSelector((state) => state.settings.lockEnabled);
  const biometrics = useEnrolledBiometrics();
  const hintWhenOff = t(biometrics === null ? 'lock.settingUnavailable' : 'lock.settingOff');

  async function changeLock(shouldEnable: boolean): Promise<void> {
    const text = {
      promptMessage: t(shouldEnable ? 'lock.enablePrompt' : 'lock.disablePrompt'),
      cancelLabel: t('common.cancel'),
    };
    const outcome = await dispatch(shouldEnable ? enableLock(text) : disableLock(text));
    if (outcome === 'failed' || outcome === 'lockedOut') showToast(t(`lock.${outcome}`));
  }

  return (
    <ListRow
      icon={getBiometricsIcon(biometrics)}
      title={t('lock.setting')}
      subtitle={isEnabled ? t('lock.settingOn') : hintWhenOff}
      control={
        <Toggle
          label={t('lock.setting')}
          isOn={isEnabled}
          // The passcode can turn the lock off after the biometrics have been removed.
          isDisabled={!isEnabled && biometrics === null}
          onChange={changeLock}
        />
      }
    />
  );
}
