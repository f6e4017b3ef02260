import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  countRemainingAds,
  countRemainingQuestions,
  countTotalQuestions,
  grantAdBonus,
  resetQuotaIfExpired,
  spendQuestion,
} from './quota';

const FRESH_QUOTA = { date: '2027-03-10', used: 0, bonus: 0 };

it('counts 5 + bonus - used as remaining, of 5 + bonus', () => {
  const quota = { ...FRESH_QUOTA, used: 5, bonus: 3 };

  expect([countRemainingQuestions(quota), countTotalQuestions(quota)]).toEqual([3, 8]);
});

it('grants no bonus for a fourth ad', () => {
  const afterThreeAds = grantAdBonus(grantAdBonus(grantAdBonus(FRESH_QUOTA)));

  expect(afterThreeAds.bonus).toBe(9);
  expect(grantAdBonus(afterThreeAds)).toEqual(afterThreeAds);
});

it('keeps the remaining counts at 0 or more in any order of questions and ads', () => {
  const operations = fc.array(fc.constantFrom(spendQuestion, grantAdBonus), { size: 'medium' });
  const property = fc.property(operations, (sequence) => {
    const quota = sequence.reduce((current, operation) => operation(current), FRESH_QUOTA);
    return countRemainingQuestions(quota) >= 0 && countRemainingAds(quota) >= 0;
  });

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});

describe('resetQuotaIfExpired', () => {
  const usedQuota = { ...FRESH_QUOTA, used: 8, bonus: 3 };

  it('clears used and bonus on a later date', () => {
    expect(resetQuotaIfExpired(usedQuota, '2027-03-11')).toEqual({
      date: '2027-03-11',
      used: 0,
      bonus: 0,
    });
  });

  it('does not refill when the date is set back and then corrected', () => {
    const afterSettingBack = resetQuotaIfExpired(usedQuota, '2027-03-01');

    expect(resetQuotaIfExpired(afterSettingBack, '2027-03-10')).toEqual(usedQuota);
  });
});

describe('getNextLocalMidnight', () => {
  /** Jest's sandbox ignores a change to `process.env.TZ`, so the call runs in a child process. */
  function getNextMidnightIn(timeZone: string, isoTime: string) {
    const script = `
      const { getNextLocalMidnight } = require(${JSON.stringify(require.resolve('./quota'))});
      process.stdout.write(new Date(getNextLocalMidnight(Date.parse('${isoTime}'))).toISOString());`;
    return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
  }

  it.each([
    ['a 23-hour day', 'Europe/London', '2027-03-28T00:00:00Z', '2027-03-28T23:00:00.000Z'],
    ['a 25-hour day', 'Europe/London', '2027-10-30T23:00:00Z', '2027-11-01T00:00:00.000Z'],
    ['a skipped midnight', 'America/Havana', '2027-03-13T17:00:00Z', '2027-03-14T05:00:00.000Z'],
  ])('finds the end of %s', (_name, timeZone, isoTime, expected) => {
    expect(getNextMidnightIn(timeZone, isoTime)).toBe(expected);
  });
});
