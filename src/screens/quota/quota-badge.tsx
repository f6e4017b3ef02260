import type { ReactNode } from 'react';

import { Badge } from '@/components/atoms/badge';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/subscription/entitlement-slice';

import { useQuotaLabel } from './use-quota-label';

export function QuotaBadge(): ReactNode {
  const isPremium = useAppSelector(selectIsPremium);
  const label = useQuotaLabel();
  return isPremium ? null : <Badge label={label} isMono />;
}
