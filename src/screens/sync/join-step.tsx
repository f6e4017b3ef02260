import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { TextField } from '@/components/molecules/text-field';
import { FONTS } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useConfirm } from '@/hooks/use-confirm';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from '@/lib/sync/recovery-code';
import { PageHeading } from '@/screens/onboarding/page-heading';

import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';

/** These keyboards offer Latin letters and digits, and do not learn what is typed. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface JoinStepProps {
  onJoin(recoveryCode: string): Promise<void>;
  onErase(): Promise<void>;
  onBack(): void;
}

export function JoinStep({ onJoin, onErase, onBack }: JoinStepProps): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const confirm = useConfirm();
  const runAction = useAction();
  const [code, setCode] = useState('');
  const join = useCloudRequest();
  const erase = useCloudRequest();
  const typedLength = normalizeRecoveryCode(code).length;
  useAnnouncement(t('sync.join.title'));

  async function confirmBack(): Promise<void> {
    const confirmation = t('sync.join.confirmLeave', { returnObjects: true });
    if (await confirm({ ...confirmation, isDestructive: true })) onBack();
  }

  usePreventRemove(true, () => (typedLength > 0 ? void runAction(confirmBack) : onBack()));

  function changeCode(text: string): void {
    setCode(text);
    join.clearError();
  }

  function submitCode(): void {
    // The keyboard would cover an error, which appears below the field.
    Keyboard.dismiss();
    void join.runRequest(() => onJoin(code));
  }

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.join.eraseTitle'),
      message: t('sync.join.eraseMessage', { provider }),
      confirmLabel: t('sync.join.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await erase.runRequest(onErase);
  }

  const footer = (
    <Button
      label={t('sync.join.confirm')}
      isBusy={join.isBusy}
      isDisabled={erase.isBusy}
      onPress={submitCode}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <PageHeading title={t('sync.join.title')} message={t('sync.join.message', { provider })} />
      <TextField
        label={t('sync.code.title')}
        hint={t('common.characterCount', {
          length: typedLength,
          maxLength: RECOVERY_CODE_LENGTH,
        })}
        placeholder={t('sync.join.placeholder')}
        value={code}
        error={join.errorMessage}
        editable={!erase.isBusy}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
      {erase.errorMessage && <Notice tone="danger" message={erase.errorMessage} />}
      <Button
        label={t(erase.isBusy ? 'sync.join.erasing' : 'sync.join.lost')}
        variant="plain"
        isBusy={erase.isBusy}
        isDisabled={join.isBusy}
        onPress={() => runAction(confirmErasure)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 96, fontFamily: FONTS.monoMedium } });
