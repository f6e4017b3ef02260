import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

const CHECK_INTERVAL_MS = 30_000;

function getCurrentHour(): number {
  return dayjs().startOf('hour').valueOf();
}

/** Returns the start of the current hour, and renders again when that changes. */
export function useCurrentHour(): number {
  const [hour, setHour] = useState(getCurrentHour);
  useEffect(() => {
    const timer = setInterval(() => setHour(getCurrentHour()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return hour;
}
