import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody footer={<Button label={t('errors.crashAction')} onPress={onRestart} />}>
        <EmptyState
          icon="alert"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        />
      </ScreenBody>
    </Screen>
  );
}

/** Replaces a tree that failed to render, and mounts it afresh on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
