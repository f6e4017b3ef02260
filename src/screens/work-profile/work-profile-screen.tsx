import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { useGetWorkProfileQuery } from '@/store/profile-api';

import { WorkProfileEditor } from './work-profile-editor';

export function WorkProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, isError, refetch } = useGetWorkProfileQuery();

  return (
    <Screen>
      <ScreenHeader title={t('workProfile.title')} onBack={navigation.goBack} />
      {profile && <WorkProfileEditor storedProfile={profile} />}
      {!profile && (isError ? <LoadError onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
