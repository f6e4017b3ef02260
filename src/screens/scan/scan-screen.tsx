import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Screen } from '@/components/molecules/screen';
import { DraftPlaceholder } from '@/components/organisms/draft-placeholder';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import type { StackRoutes } from '@/navigation/routes';
import { useGetDraftQuery } from '@/store/drafts-api';

import { ScanContent } from './scan-content';

type ScanScreenProps = NativeStackScreenProps<StackRoutes, 'Scan'>;

export function ScanScreen({ route, navigation }: ScanScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { data: draft, isError, refetch } = useGetDraftQuery(route.params.draftId);

  return (
    <ThemeProvider appearance="dark" setsStatusBar={isFocused}>
      <Screen>
        {draft ? (
          <ScanContent draft={draft} />
        ) : (
          <DraftPlaceholder
            isMissing={draft === null}
            isError={isError}
            onRetry={refetch}
            onBack={navigation.goBack}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
