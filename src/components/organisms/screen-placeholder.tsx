import type { ReactElement, ReactNode } from 'react';

import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/molecules/screen-header';

interface ScreenPlaceholderProps extends Omit<ScreenHeaderProps, 'children'> {
  /** The query succeeded and found no record. */
  isMissing?: boolean;
  isError: boolean;
  onRetry(): void;
  /** The state to show while `isMissing`. */
  children?: ReactNode;
}

/** The header and body of a stack screen whose record is loading, failed to load or is missing. */
export function ScreenPlaceholder({
  isMissing = false,
  isError,
  onRetry,
  children,
  ...headerProps
}: ScreenPlaceholderProps): ReactElement {
  function renderState(): ReactNode {
    if (isMissing) return children;
    return isError ? <LoadError onRetry={onRetry} /> : <LoadingState />;
  }

  return (
    <>
      <ScreenHeader {...headerProps} />
      <ScreenBody>{renderState()}</ScreenBody>
    </>
  );
}
