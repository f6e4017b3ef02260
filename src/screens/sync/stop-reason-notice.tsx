import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/notice';
import type { StopReason } from '@/lib/sync/sync-state';

import { useProviderName } from './use-provider-name';

interface StopReasonNoticeProps {
  reason: StopReason;
  onDismiss?(): void;
  children?: ReactNode;
}

export function StopReasonNotice({ reason, ...props }: StopReasonNoticeProps): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  return (
    <Notice
      tone="danger"
      icon="cloudOff"
      title={t(reason === 'keyConflict' ? 'sync.stopped.pausedTitle' : 'sync.stopped.title')}
      message={t(`sync.stopped.${reason}`, { provider })}
      {...props}
    />
  );
}
