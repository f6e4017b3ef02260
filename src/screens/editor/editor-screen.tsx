import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import type { StackRoutes } from '@/navigation/routes';
import { useLoadDraftForEditingQuery } from '@/store/drafts-api';

import { EditorForm } from './editor-form';

export function EditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Editor'>): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: draft,
    isError,
    refetch,
  } = useLoadDraftForEditingQuery(route.params.draftId);

  if (draft) {
    return (
      <Screen>
        <EditorForm key={draft.id} draft={draft} />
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
          icon="document"
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
        />
      )}
    </Screen>
  );
}
