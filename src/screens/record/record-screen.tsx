import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenPlaceholder } from '@/components/organisms/screen-placeholder';
import type { StackRoutes } from '@/navigation/routes';
import { useGetRecordingDraftQuery } from '@/store/recording-api';

import { Recorder } from './recorder';

type RecordScreenProps = NativeStackScreenProps<StackRoutes, 'Record'>;

export function RecordScreen({ navigation, route }: RecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: draft, isError, refetch } = useGetRecordingDraftQuery(route.params.draftId);

  return (
    <Screen>
      {draft ? (
        <Recorder key={draft.id} draft={draft} />
      ) : (
        <ScreenPlaceholder
          backIcon="close"
          onBack={navigation.goBack}
          isMissing={draft === null}
          isError={isError}
          onRetry={refetch}
        >
          <EmptyState
            icon="voice"
            source="voice"
            title={t('record.draftMissing.title')}
            message={t('record.draftMissing.message')}
          />
        </ScreenPlaceholder>
      )}
    </Screen>
  );
}
