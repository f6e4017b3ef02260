import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/notice';
import type { Page } from '@/lib/items/item-content';
import { hasRecognisedText } from '@/lib/items/item-text';

/** Names the pages without text while the user still has the paper. */
export function UnreadPagesNotice({ pages }: { pages: readonly Page[] }): ReactElement | null {
  const { t } = useTranslation();
  const numbers = pages.flatMap((page, index) => (hasRecognisedText(page) ? [] : [index + 1]));
  if (numbers.length === 0) return null;
  return (
    <Notice
      icon="alert"
      message={t('editor.unreadPages', { count: numbers.length, numbers: numbers.join(', ') })}
    />
  );
}
