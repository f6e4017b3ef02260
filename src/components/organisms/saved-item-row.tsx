import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/badge';
import { ItemRow, type ItemRowProps } from '@/components/molecules/item-row';
import { joinCaptions, useItemCaptions } from '@/hooks/use-item-captions';
import type { ItemListEntry } from '@/lib/items/list-items';

type MatchProps = Partial<
  Pick<ItemRowProps, 'titleHighlights' | 'preview' | 'previewHighlights' | 'previewLineCount'>
>;

interface SavedItemRowProps extends MatchProps {
  item: ItemListEntry;
  /** Replaces the page count or duration, such as with the page of a search match. */
  extent?: string;
  onPress(): void;
}

export function SavedItemRow({
  item,
  extent,
  preview: snippet,
  onPress,
  ...matchProps
}: SavedItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatExtent, formatListDate, formatDateTime } = useItemCaptions();
  const preview = snippet ?? item.preview;

  function getBadge(): Parameters<typeof Badge>[0] {
    if (item.isConflictCopy)
      return { label: t('items.conflictCopy'), icon: 'copy', color: 'danger' };
    if (item.aiStatus === 'pending') return { label: t('items.organising'), icon: 'ai' };
    if (item.categoryName !== null) return { label: item.categoryName };
    if (item.aiStatus === 'failed') return { label: t('items.notOrganised'), icon: 'alert' };
    return { label: t('labels.uncategorised') };
  }

  const badge = getBadge();
  const description = [
    item.title,
    t(`sources.${item.source}`),
    badge.label,
    formatDateTime(item.createdAt),
    preview,
  ];
  return (
    <ItemRow
      {...matchProps}
      source={item.source}
      title={item.title}
      preview={preview}
      badge={<Badge {...badge} />}
      metadata={joinCaptions(extent ?? formatExtent(item), formatListDate(item.createdAt))}
      isPinned={item.isPinned}
      accessibilityLabel={description.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
