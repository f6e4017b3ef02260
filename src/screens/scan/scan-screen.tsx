import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import type { StackRoutes } from '@/navigation/routes';
import { useGetDraftQuery } from '@/store/drafts-api';

import { ScanContent } from './scan-content';

type ScanScreenProps = NativeStackScreenProps<StackRoutes, 'Scan'>;

export function ScanScreen({ route, navigation }: ScanScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: draft, isError, refetch } = useGetDraftQuery(route.params.draftId);

  function renderPlaceholder(): ReactElement {
    if (isError) return <LoadError onRetry={refetch} />;
    if (draft === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="scan"
        source="scan"
        title={t('scan.missingTitle')}
        message={t('scan.missingMessage')}
      />
    );
  }

  return (
    <ThemeProvider appearance="dark" setsStatusBar={isFocused}>
      <Screen>
        {draft ? (
          <ScanContent draft={draft} />
        ) : (
          <>
            <ScreenHeader backIcon="close" onBack={navigation.goBack} />
            {renderPlaceholder()}
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
