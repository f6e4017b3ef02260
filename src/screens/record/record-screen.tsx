import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import type { StackRoutes } from '@/navigation/routes';
import { useGetRecordingDraftQuery } from '@/store/recording-api';

import { Recorder } from './recorder';

type RecordScreenProps = NativeStackScreenProps<StackRoutes, 'Record'>;

export function RecordScreen({ navigation, route }: RecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: draft, isError, refetch } = useGetRecordingDraftQuery(route.params.draftId);

  if (draft) {
    return (
      <Screen>
        <Recorder key={draft.id} draft={draft} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader backIcon="close" onBack={navigation.goBack} />
      {isError && <LoadError onRetry={refetch} />}
      {!isError && draft === undefined && <LoadingState />}
      {draft === null && (
        <EmptyState
          icon="voice"
          source="voice"
          title={t('record.draftMissing.title')}
          message={t('record.draftMissing.message')}
        />
      )}
    </Screen>
  );
}
