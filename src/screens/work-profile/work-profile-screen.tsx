import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { ScreenPlaceholder } from '@/components/organisms/screen-placeholder';
import { useGetWorkProfileQuery } from '@/store/profile-api';

import { WorkProfileEditor } from './work-profile-editor';

export function WorkProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, isError, refetch } = useGetWorkProfileQuery();
  const header = { title: t('workProfile.title'), onBack: navigation.goBack };

  return (
    <Screen>
      {profile ? (
        <>
          <ScreenHeader {...header} />
          <WorkProfileEditor storedProfile={profile} />
        </>
      ) : (
        <ScreenPlaceholder {...header} isError={isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
