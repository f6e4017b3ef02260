import '@/locales/i18n';

import { act, renderHook } from '@testing-library/react-native';

import { useItemCaptions } from './use-item-captions';

it('replaces the time with the weekday once midnight has passed', () => {
  const fridayNight = new Date(2027, 0, 8, 23, 59);
  jest.setSystemTime(fridayNight);
  const { result } = renderHook(() => useItemCaptions().formatListDate(fridayNight.getTime()));
  expect(result.current).toBe('23:59');

  act(() => jest.advanceTimersByTime(120_000));

  expect(result.current).toBe('Fri');
});
