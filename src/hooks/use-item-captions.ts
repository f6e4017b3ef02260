import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { ItemSource } from '@/lib/items/item-content';
import { formatDuration } from '@/lib/text/duration';

import { useCurrentHour } from './use-current-hour';

interface ItemCaptions {
  /** The page count or the length of the recording, or null for a note. */
  formatExtent(item: { pageCount: number; durationSec: number }): string | null;
  /** The shortest form that is unambiguous today: a time, a weekday or a date. */
  formatListDate(time: number): string;
  formatDateTime(time: number): string;
  formatFallbackTitle(item: { source: ItemSource; createdAt: number }): string;
}

export function joinCaptions(...captions: (string | null | false)[]): string {
  return captions.filter(Boolean).join(' · ');
}

export function useItemCaptions(): ItemCaptions {
  const { t } = useTranslation();
  // The React Compiler would keep a caption made from `dayjs()` past midnight.
  const now = dayjs(useCurrentHour());

  function formatDateTime(time: number): string {
    const date = dayjs(time);
    return date.format(t(date.isSame(now, 'year') ? 'dates.dateTime' : 'dates.dateTimeWithYear'));
  }

  return {
    formatDateTime,
    formatExtent({ pageCount, durationSec }) {
      if (pageCount > 0) return t('common.pageCount', { count: pageCount });
      return durationSec > 0 ? formatDuration(durationSec) : null;
    },
    formatListDate(time) {
      const date = dayjs(time);
      const ageInDays = now.startOf('day').diff(date.startOf('day'), 'day');
      if (ageInDays === 0) return date.format(t('dates.time'));
      if (ageInDays > 0 && ageInDays < 7) return date.format(t('dates.weekday'));
      return date.format(t(date.isSame(now, 'year') ? 'dates.date' : 'dates.dateWithYear'));
    },
    formatFallbackTitle: ({ source, createdAt }) =>
      t('items.fallbackTitle', { source: t(`sources.${source}`), date: formatDateTime(createdAt) }),
  };
}
