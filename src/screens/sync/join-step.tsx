import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { TextField } from '@/components/molecules/text-field';
import { FONTS } from '@/constants/theme';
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
}

export function JoinStep({ onJoin, onErase }: JoinStepProps): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const confirm = useConfirm();
  const [code, setCode] = useState('');
  const join = useCloudRequest();
  const erase = useCloudRequest();

  function changeCode(text: string): void {
    setCode(text);
    join.clearError();
  }

  function submitCode(): void {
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
        hint={t('sync.join.hint', {
          count: normalizeRecoveryCode(code).length,
          total: RECOVERY_CODE_LENGTH,
        })}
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
      <Notice icon="merge" message={t('sync.join.merge')} />
      {erase.errorMessage && <Notice tone="danger" message={erase.errorMessage} />}
      <Button
        label={t(erase.isBusy ? 'sync.join.erasing' : 'sync.join.lost')}
        variant="plain"
        isBusy={erase.isBusy}
        isDisabled={join.isBusy}
        onPress={() => void confirmErasure()}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 124, fontFamily: FONTS.monoMedium } });
