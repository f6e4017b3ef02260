import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/services/coded-error';

const COMMON_ERROR_CODES = ['diskFull', 'fileMissing', 'itemMissing'] as const;

/** Returns a function that words an error that any action can meet. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = COMMON_ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
    return t(`errors.${code ?? 'unknown'}`);
  };
}
