import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { Toggle } from '@/components/atoms/toggle';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAnnouncement } from '@/hooks/use-announcement';
import { PageHeading } from '@/screens/onboarding/page-heading';

import { RecoveryCodeCard } from './recovery-code-card';
import { useCloudRequest } from './use-cloud-request';

interface CreateStepProps {
  recoveryCode: string;
  onCreate(recoveryCode: string): Promise<void>;
  onBack(): void;
}

export function CreateStep({ recoveryCode, onCreate, onBack }: CreateStepProps): ReactElement {
  const { t } = useTranslation();
  const [isCodeSaved, setIsCodeSaved] = useState(false);
  const { isBusy, errorMessage, runRequest } = useCloudRequest();
  usePreventRemove(true, onBack);
  useAnnouncement(t('sync.create.title'));

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('sync.create.confirm')}
        isDisabled={!isCodeSaved}
        isBusy={isBusy}
        onPress={() => void runRequest(() => onCreate(recoveryCode))}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <PageHeading title={t('sync.create.title')} message={t('sync.create.message')} />
      <RecoveryCodeCard code={recoveryCode} />
      {/* In the footer, this could cover the end of the code that it asks about. */}
      <ListGroup>
        <ListRow
          title={t('sync.create.saved')}
          control={
            <Toggle label={t('sync.create.saved')} isOn={isCodeSaved} onChange={setIsCodeSaved} />
          }
        />
      </ListGroup>
    </ScreenBody>
  );
}
