import { useTranslation } from 'react-i18next';

import { countRemainingQuestions, countTotalQuestions } from '@/lib/quota/quota';
import { useAppSelector } from '@/store/hooks';
import { selectQuota } from '@/store/quota/quota-slice';

/** Returns a text such as "3 of 5 left today". */
export function useQuotaLabel(): string {
  const { t } = useTranslation();
  const quota = useAppSelector(selectQuota);
  return t('quota.remaining', {
    remaining: countRemainingQuestions(quota),
    total: countTotalQuestions(quota),
  });
}
