import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns a phrase such as "2 min ago" that keeps up with the clock, or null before any sync. */
export function useLastSyncTime(): string | null {
  const { t } = useTranslation();
  const lastSyncAt = useAppSelector((state) => state.settings.lastSyncAt);
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    if (lastSyncAt === null) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lastSyncAt]);

  if (lastSyncAt === null) return null;
  const minuteCount = dayjs(currentTime).diff(lastSyncAt, 'minute');
  const hourCount = dayjs(currentTime).diff(lastSyncAt, 'hour');
  if (minuteCount < 1) return t('sync.time.justNow');
  if (hourCount < 1) return t('sync.time.minutes', { count: minuteCount });
  if (hourCount < 24) return t('sync.time.hours', { count: hourCount });
  return t('sync.time.date', { date: dayjs(lastSyncAt).format(t('dates.dateWithYear')) });
}
