import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Screen } from '@/components/molecules/screen';
import { DraftPlaceholder } from '@/components/organisms/draft-placeholder';
import type { StackRoutes } from '@/navigation/routes';
import { useLoadDraftForEditingQuery } from '@/store/drafts-api';

import { EditorForm } from './editor-form';

export function EditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Editor'>): ReactElement {
  const {
    currentData: draft,
    isError,
    refetch,
  } = useLoadDraftForEditingQuery(route.params.draftId);

  return (
    <Screen>
      {draft ? (
        <EditorForm key={draft.id} draft={draft} />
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
