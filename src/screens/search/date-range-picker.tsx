import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { IconButton } from '@/components/atoms/icon-button';
import { Touchable } from '@/components/atoms/touchable';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatDay, selectDay, type DayRange } from '@/lib/dates/date-range';

const DAYS_PER_WEEK = 7;
const GRID_DAY_COUNT = 6 * DAYS_PER_WEEK;

/** Returns six weeks of days, from the Monday on or before the first of `month`. */
function listGridDays(month: dayjs.Dayjs): dayjs.Dayjs[] {
  const firstDay = month.subtract((month.day() + 6) % DAYS_PER_WEEK, 'day');
  return Array.from({ length: GRID_DAY_COUNT }, (_value, index) => firstDay.add(index, 'day'));
}

/** The content of the sheet in which the user picks a first and a last day. */
export function DateRangePicker({ onChoose }: { onChoose(range: DayRange): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [today] = useState(() => dayjs());
  const [month, setMonth] = useState(today.startOf('month'));
  const [range, setRange] = useState<DayRange | null>(null);
  const dates = listGridDays(month);

  function renderDay(date: dayjs.Dayjs): ReactElement {
    const day = formatDay(date);
    if (!date.isSame(month, 'month')) return <View key={day} style={styles.cell} />;
    const isEnd = day === range?.firstDay || day === range?.lastDay;
    const isSelected = range !== null && day >= range.firstDay && day <= range.lastDay;

    return (
      <Touchable
        key={day}
        aria-label={date.format(t('dates.longDate'))}
        aria-selected={isSelected}
        disabled={date.isAfter(today)}
        onPress={() => setRange(selectDay(range, day))}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isSelected && { backgroundColor: isEnd ? colors.primary : colors.surfaceRecessed },
          ]}
        >
          <AppText
            variant="label"
            color={isEnd ? 'onPrimary' : 'textPrimary'}
            maxFontSizeMultiplier={1.4}
          >
            {date.date()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SheetHeader title={t('search.customTitle')} message={t('search.customMessage')} />
      <View style={styles.monthHeader}>
        <IconButton
          icon="back"
          label={t('search.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {month.format(t('dates.month'))}
        </AppText>
        <IconButton
          icon="chevronRight"
          label={t('search.nextMonth')}
          isDisabled={month.isSame(today, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <AppText
            key={date.day()}
            aria-hidden
            variant="overline"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {date.format(t('dates.weekday'))}
          </AppText>
        ))}
        {dates.map(renderDay)}
      </View>
      <Button
        label={t('search.applyDates')}
        isDisabled={range === null}
        onPress={() => range && onChoose(range)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // On a narrow screen the grid extends into the sheet's padding, so that each day is a full target.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TARGET_SIZE,
  },
  weekday: { width: '14.28%', paddingBottom: 6 },
  cell: { width: '14.28%', height: MIN_TARGET_SIZE, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
