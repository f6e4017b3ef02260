import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenPlaceholder } from '@/components/organisms/screen-placeholder';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import type { StackRoutes } from '@/navigation/routes';
import { useGetDraftQuery } from '@/store/drafts-api';

import { ScanContent } from './scan-content';

type ScanScreenProps = NativeStackScreenProps<StackRoutes, 'Scan'>;

export function ScanScreen({ route, navigation }: ScanScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: draft, isError, refetch } = useGetDraftQuery(route.params.draftId);

  return (
    <ThemeProvider appearance="dark" setsStatusBar={isFocused}>
      <Screen>
        {draft ? (
          <ScanContent draft={draft} />
        ) : (
          <ScreenPlaceholder
            backIcon="close"
            onBack={navigation.goBack}
            isMissing={draft === null}
            isError={isError}
            onRetry={refetch}
          >
            <EmptyState
              icon="scan"
              source="scan"
              title={t('scan.missingTitle')}
              message={t('scan.missingMessage')}
            />
          </ScreenPlaceholder>
        )}
      </Screen>
    </ThemeProvider>
  );
}
