import dayjs from 'dayjs';
import { z } from 'zod';

export const DAILY_QUESTION_COUNT = 5;
export const QUESTIONS_PER_AD = 3;
export const DAILY_AD_COUNT = 3;

export const quotaSchema = z.object({
  /** The local date that the counts belong to, as YYYY-MM-DD. */
  date: z.string().default(''),
  used: z.number().default(0),
  bonus: z.number().default(0),
});

export type Quota = z.infer<typeof quotaSchema>;

export function formatLocalDate(time: number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function getNextLocalMidnight(time: number): number {
  return dayjs(time).add(1, 'day').startOf('day').valueOf();
}

/** Resets only when `today` is after `quota.date`, so setting the clock back does not refill it. */
export function resetQuotaIfExpired(quota: Quota, today: string): Quota {
  return today > quota.date ? { date: today, used: 0, bonus: 0 } : quota;
}

export function countTotalQuestions(quota: Quota): number {
  return DAILY_QUESTION_COUNT + quota.bonus;
}

export function countRemainingQuestions(quota: Quota): number {
  return countTotalQuestions(quota) - quota.used;
}

export function countRemainingAds(quota: Quota): number {
  return DAILY_AD_COUNT - quota.bonus / QUESTIONS_PER_AD;
}

/** An answer can arrive with no question left, when Premium ends while it is being written. */
export function spendQuestion(quota: Quota): Quota {
  return countRemainingQuestions(quota) > 0 ? { ...quota, used: quota.used + 1 } : quota;
}

export function grantAdBonus(quota: Quota): Quota {
  return countRemainingAds(quota) > 0 ? { ...quota, bonus: quota.bonus + QUESTIONS_PER_AD } : quota;
}
