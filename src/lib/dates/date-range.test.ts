import { getPresetRange, getTimeBounds, selectDay } from './date-range';

it('counts today as one of the seven days of the past week', () => {
  const currentTime = new Date(2027, 0, 10, 23, 59).getTime();
  expect(getPresetRange('pastWeek', currentTime)).toEqual({
    firstDay: '2027-01-04',
    lastDay: '2027-01-10',
  });
});

it('bounds a range by local midnights and includes its last day', () => {
  expect(getTimeBounds({ firstDay: '2027-03-27', lastDay: '2027-03-28' })).toEqual({
    createdFrom: new Date(2027, 2, 27).getTime(),
    createdBefore: new Date(2027, 2, 29).getTime(),
  });
});

it('orders the range when the second day is before the first', () => {
  expect(selectDay(selectDay(null, '2027-01-09'), '2027-01-02')).toEqual({
    firstDay: '2027-01-02',
    lastDay: '2027-01-09',
  });
});
