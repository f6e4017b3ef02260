import dayjs from 'dayjs';

export const DATE_PRESETS = ['today', 'pastWeek', 'pastMonth', 'pastYear'] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

/** Local days as `YYYY-MM-DD`, both included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export function formatDay(date: dayjs.Dayjs): string {
  return date.format('YYYY-MM-DD');
}

export function getPresetRange(preset: DatePreset, currentTime: number): DayRange {
  const today = dayjs(currentTime);
  const firstDays = {
    today,
    pastWeek: today.subtract(6, 'day'),
    pastMonth: today.subtract(1, 'month'),
    pastYear: today.subtract(1, 'year'),
  };
  return { firstDay: formatDay(firstDays[preset]), lastDay: formatDay(today) };
}

/** Returns the range from local midnight to local midnight, however long its days are. */
export function getTimeBounds({ firstDay, lastDay }: DayRange): {
  createdFrom: number;
  createdBefore: number;
} {
  return {
    createdFrom: dayjs(firstDay).valueOf(),
    createdBefore: dayjs(lastDay).add(1, 'day').startOf('day').valueOf(),
  };
}

/** A first tap selects a day, a second extends it to a range, and a third starts again. */
export function selectDay(range: DayRange | null, day: string): DayRange {
  if (!range || range.firstDay !== range.lastDay) return { firstDay: day, lastDay: day };
  return day < range.firstDay ? { ...range, firstDay: day } : { ...range, lastDay: day };
}
