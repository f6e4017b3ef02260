import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { SPACING } from '@/constants/theme';
import { joinCaptions } from '@/hooks/use-item-captions';
import { useCountItemsQuery } from '@/store/items-api';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ currentHour }: { currentHour: number }): ReactElement {
  const { t } = useTranslation();
  const { data: count = 0 } = useCountItemsQuery();
  const now = dayjs(currentHour);

  return (
    <View style={styles.greeting}>
      <AppText variant="overline">
        {joinCaptions(
          now.format(t('dates.longDate')),
          count > 0 && t('common.itemCount', { count }),
        )}
      </AppText>
      <AppText role="heading" variant="display">
        {t(`home.greetings.${getDayPeriod(now.hour())}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ greeting: { gap: SPACING.xs } });
