import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useOverlays } from '@/hooks/use-overlays';
import type { ImportFailure } from '@/lib/import/import-files';
import { MAX_BODY_LENGTH, MAX_PAGE_COUNT } from '@/lib/limits';

const MAX_LISTED_FAILURES = 10;

const IMPORT_ERROR_CODES = [
  'fileMissing',
  'fileUnsupported',
  'imageUnreadable',
  'pdfDamaged',
  'pdfPageDamaged',
  'pdfProtected',
  'pdfTooLong',
  'textEmpty',
  'textNotUtf8',
  'textTooLong',
  'tooManyPages',
] as const;

/** `isPartial` is true when something else was imported. */
type ShowFailures = (
  failures: readonly ImportFailure[],
  options: { isPartial: boolean },
) => Promise<void>;

/** Returns a function that names each file that failed, and why. It shows nothing when none did. */
export function useImportFailureSheet(): ShowFailures {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const getErrorMessage = useErrorMessage();

  function getFailureMessage(failure: ImportFailure): string {
    const code = IMPORT_ERROR_CODES.find((candidate) => candidate === failure.code);
    if (!code) return getErrorMessage(failure);
    return t(`import.failures.${code}`, {
      pageNumber: failure.pageNumber,
      pageLimit: MAX_PAGE_COUNT,
      textLimit: MAX_BODY_LENGTH,
    });
  }

  return async (failures, { isPartial }) => {
    if (failures.length === 0) return;
    const title = t(isPartial ? 'import.partialFailureTitle' : 'import.failureTitle');
    const unlistedCount = failures.length - MAX_LISTED_FAILURES;

    await openSheet((close) => (
      <>
        <SheetHeader title={title} />
        {failures.slice(0, MAX_LISTED_FAILURES).map((failure, index) => (
          <Notice
            key={index}
            icon="fileError"
            title={failure.fileName ?? undefined}
            message={getFailureMessage(failure)}
          />
        ))}
        {unlistedCount > 0 && (
          <AppText variant="secondary">
            {t('import.otherFailures', { count: unlistedCount })}
          </AppText>
        )}
        <Button label={t('import.acknowledge')} onPress={() => close()} />
      </>
    ));
  };
}
