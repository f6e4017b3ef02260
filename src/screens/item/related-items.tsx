import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/atoms/fade-in';
import { SectionLabel } from '@/components/molecules/section-label';
import { SavedItemRow } from '@/components/organisms/saved-item-row';
import { SPACING } from '@/constants/theme';
import { useListRelatedItemsQuery } from '@/store/search-api';

import { usePushItem } from './use-push-item';

export function RelatedItems({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const pushItem = usePushItem();
  const { data: items = [] } = useListRelatedItemsQuery(itemId);
  if (items.length === 0) return null;

  return (
    <FadeIn>
      <SectionLabel>{t('item.related')}</SectionLabel>
      <View style={styles.rows}>
        {items.map((item) => (
          <SavedItemRow key={item.id} item={item} onPress={() => pushItem(item.id)} />
        ))}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
