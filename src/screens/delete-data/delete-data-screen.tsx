import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { playHaptic } from '@/components/atoms/haptics';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { TextField } from '@/components/molecules/text-field';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRelaunch } from '@/hooks/use-relaunch';
import { requestErasure } from '@/lib/erase/erase-all-data';
import { PageHeading } from '@/screens/onboarding/page-heading';
import { useSyncRemoval } from '@/screens/sync/use-sync-removal';

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const removeSync = useSyncRemoval();
  const relaunch = useRelaunch();
  const { keyValueStore } = useDependencies().services;
  const [typedText, setTypedText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  // NFKC accepts the full-width letters of a Japanese or Chinese keyboard.
  const typedWord = typedText.normalize('NFKC').trim().toUpperCase();

  async function deleteAllData(): Promise<void> {
    if (!(await removeSync())) return;
    await requestErasure(keyValueStore);
    playHaptic('delete');
    await relaunch();
  }

  function handleDelete(): void {
    void runAction(() => {
      setIsDeleting(true);
      return deleteAllData().finally(() => setIsDeleting(false));
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('deleteData.title')} onBack={navigation.goBack} />
      <ScreenBody
        footer={
          <>
            <TextField
              label={t('deleteData.confirmationLabel')}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Button
              label={t('deleteData.action')}
              icon="delete"
              variant="danger"
              isBusy={isDeleting}
              isDisabled={typedWord !== t('deleteData.confirmationWord')}
              onPress={handleDelete}
            />
          </>
        }
      >
        <PageHeading title={t('deleteData.heading')} message={t('deleteData.message')} />
        <ListGroup>
          <ListRow
            icon="export"
            title={t('deleteData.exportFirst')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="delete"
            title={t('deleteData.deletedTitle')}
            subtitle={t('deleteData.deletedMessage')}
          />
          <ListRow
            icon="premium"
            title={t('deleteData.keptTitle')}
            subtitle={t('deleteData.keptMessage')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
