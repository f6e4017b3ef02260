import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AIMarker } from '@/components/atoms/ai-marker';
import { AppText } from '@/components/atoms/app-text';
import { Badge } from '@/components/atoms/badge';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { FadeIn } from '@/components/atoms/fade-in';
import { SPACING } from '@/constants/theme';
import type { ItemDetail } from '@/lib/items/item-detail';

import { getAIFields } from './ai-fields';

interface SummaryCardProps {
  item: ItemDetail;
  onRerun: (() => void) | null;
}

export function SummaryCard({ item, onRerun }: SummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { summary, aiStatus } = item;
  const isComplete = aiStatus === 'done' || aiStatus === 'edited';
  if (!summary && isComplete) return null;

  const offersRerun = aiStatus === 'failed' || aiStatus === 'edited';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline">
          {t('item.summary')}
        </AppText>
        {aiStatus === 'pending' && <Badge icon="ai" label={t('items.organising')} />}
        {aiStatus !== 'pending' && getAIFields(item).summary && <AIMarker />}
      </View>
      {summary ? (
        <FadeIn key={summary}>
          <AppText selectable>{summary}</AppText>
        </FadeIn>
      ) : null}
      {!isComplete && (aiStatus === 'failed' || !summary) && (
        <AppText variant="secondary" aria-live="polite">
          {t(`item.status.${aiStatus}`)}
        </AppText>
      )}
      {offersRerun && onRerun && (
        <Button
          label={t('item.rerun')}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={onRerun}
          style={styles.rerun}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rerun: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
