import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';

import { useProviderName } from './use-provider-name';

const SYNC_ERROR_CODES = [
  'accountMissing',
  'signInCancelled',
  'offline',
  'cloudFull',
  'cloudUnavailable',
  'diskFull',
  'codeTooShort',
  'codeTooLong',
  'codeMistyped',
  'codeUnknown',
  'codeReplaced',
] as const;

export function useSyncErrorMessage(): (errorCode: string) => string {
  const { t } = useTranslation();
  const provider = useProviderName();
  const getErrorMessage = useErrorMessage();
  return (errorCode) => {
    const code = SYNC_ERROR_CODES.find((candidate) => candidate === errorCode);
    return code ? t(`sync.errors.${code}`, { provider }) : getErrorMessage({ code: errorCode });
  };
}
