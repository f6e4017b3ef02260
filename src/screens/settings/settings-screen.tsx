import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { useDependencies } from '@/hooks/use-dependencies';
import { ExportSettingsRows } from '@/screens/export/export-settings-rows';
import { LockSettingsRow } from '@/screens/lock/lock-settings-row';
import { SyncSettingsRow } from '@/screens/sync/sync-settings-row';

import { AIStatusRow, AppearanceRow, SubscriptionRow, WorkProfileRow } from './settings-rows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useDependencies().services;

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <ListGroup title={t('settings.groups.you')}>
          <WorkProfileRow />
          <SubscriptionRow />
        </ListGroup>
        <ListGroup title={t('settings.groups.privacy')}>
          <LockSettingsRow />
          <SyncSettingsRow />
          <AIStatusRow />
        </ListGroup>
        <ListGroup title={t('settings.groups.app')}>
          <AppearanceRow />
        </ListGroup>
        <ListGroup title={t('settings.groups.data')}>
          <ExportSettingsRows />
          <ListRow
            icon="delete"
            title={t('deleteData.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListGroup>
        <ListGroup title={t('settings.groups.about')}>
          <ListRow
            icon="shield"
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            icon="document"
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="info"
            title={t('settings.version')}
            value={<AppText variant="mono">{appVersion}</AppText>}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
