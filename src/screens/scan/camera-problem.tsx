import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';

type Problem = 'denied' | 'unavailable';

interface CameraProblemProps {
  problem: Problem;
  hasIcon?: boolean;
  children?: ReactNode;
}

export function CameraProblem({
  problem,
  hasIcon = true,
  children,
}: CameraProblemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={hasIcon ? 'cameraOff' : undefined}
      source="scan"
      title={t(`scan.camera.${problem}Title`)}
      message={t(`scan.camera.${problem}Message`)}
    >
      {children}
    </EmptyState>
  );
}

interface CameraProblemActionProps {
  problem: Problem;
  isCompact?: boolean;
  onRetry(): void;
}

export function CameraProblemAction({
  problem,
  isCompact,
  onRetry,
}: CameraProblemActionProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies().services;
  const runAction = useAction();

  return problem === 'denied' ? (
    <Button
      label={t('common.openSettings')}
      isCompact={isCompact}
      onPress={() => runAction(() => systemSettings.openAppSettings())}
    />
  ) : (
    <Button label={t('common.tryAgain')} isCompact={isCompact} onPress={onRetry} />
  );
}
