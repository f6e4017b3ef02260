import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Screen } from '@/components/molecules/screen';
import { DraftPlaceholder } from '@/components/organisms/draft-placeholder';
import type { StackRoutes } from '@/navigation/routes';
import { useGetRecordingDraftQuery } from '@/store/recording-api';

import { Recorder } from './recorder';

type RecordScreenProps = NativeStackScreenProps<StackRoutes, 'Record'>;

export function RecordScreen({ navigation, route }: RecordScreenProps): ReactElement {
  const { data: draft, isError, refetch } = useGetRecordingDraftQuery(route.params.draftId);

  return (
    <Screen>
      {draft ? (
        <Recorder key={draft.id} draft={draft} />
      ) : (
        <DraftPlaceholder
          isMissing={draft === null}
          isError={isError}
          onRetry={refetch}
          onBack={navigation.goBack}
        />
      )}
    </Screen>
  );
}
