import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenPlaceholder } from '@/components/organisms/screen-placeholder';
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

  return (
    <Screen>
      {draft ? (
        <EditorForm key={draft.id} draft={draft} />
      ) : (
        <ScreenPlaceholder
          backIcon="close"
          onBack={navigation.goBack}
          isMissing={draft === null}
          isError={isError}
          onRetry={refetch}
        >
          <EmptyState
            icon="document"
            title={t('editor.missingTitle')}
            message={t('editor.missingMessage')}
          >
            <Button label={t('item.goBack')} isCompact onPress={navigation.goBack} />
          </EmptyState>
        </ScreenPlaceholder>
      )}
    </Screen>
  );
}
