import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/notice';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { BillingResult } from './use-billing-actions';

const TONES = {
  pending: 'neutral',
  unconfirmed: 'neutral',
  nothingToRestore: 'neutral',
  restored: 'success',
  purchaseRefused: 'danger',
  restoreRefused: 'danger',
  storeUnreachable: 'danger',
} as const;

function ResultNotice({ result }: { result: keyof typeof TONES }): ReactNode {
  const { t } = useTranslation();
  const message = t(`subscription.results.${result}`);
  // `Notice` announces the other tones itself.
  useAnnouncement(TONES[result] === 'neutral' ? message : null);
  return <Notice tone={TONES[result]} message={message} />;
}

/** A cancelled purchase needs no message, and a completed one has a view of its own. */
export function BillingNotice({ result }: { result: BillingResult | null }): ReactNode {
  if (result === null || result === 'cancelled' || result === 'purchased') return null;
  return <ResultNotice result={result} />;
}
