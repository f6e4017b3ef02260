import { useTranslation } from 'react-i18next';

import { InsufficientSpaceError } from '@/lib/archive/free-space';
import { formatFileSize } from '@/lib/share/file-size';
import { getErrorCode } from '@/services/coded-error';

import { useErrorMessage } from './use-error-message';

const ERROR_CODES = ['pageUnreadable', 'saveFailed'] as const;

/** Returns a function that words an error of sharing, export or restore. */
export function useTransferErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getCommonMessage = useErrorMessage();

  return (error) => {
    if (error instanceof InsufficientSpaceError) {
      return t('transfer.errors.insufficientSpace', { size: formatFileSize(error.missingBytes) });
    }
    const code = ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
    return code ? t(`transfer.errors.${code}`) : getCommonMessage(error);
  };
}
