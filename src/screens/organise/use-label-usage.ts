import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { LabelKind } from '@/lib/labels/label';
import type { ItemCounts, LabelUsage } from '@/lib/labels/list-labels';
import { useCountUncategorisedItemsQuery, useListLabelsQuery } from '@/store/labels-api';

interface LabelUsageState {
  /** Undefined while the labels load, and when that has failed. */
  labels: LabelUsage[] | undefined;
  /** Null for tags, and when every item has a category. */
  uncategorised: ItemCounts | null;
  isError: boolean;
  refetch(): void;
}

export function useLabelUsage(kind: LabelKind): LabelUsageState {
  // A hidden tab stays mounted, and must not count every label again after each organised item.
  const options = { skip: !useIsFocused() };
  const { currentData, isError, refetch } = useListLabelsQuery(kind, options);
  const { data: counts } = useCountUncategorisedItemsQuery(undefined, options);

  // A skipped query drops its rows. The last ones stay, so that the list keeps its scroll offset.
  const [lastResult, setLastResult] = useState({ kind, labels: currentData });
  if (currentData && currentData !== lastResult.labels)
    setLastResult({ kind, labels: currentData });
  const labels = !isError && lastResult.kind === kind ? lastResult.labels : undefined;

  const hasUncategorised = labels && kind === 'category' && counts && counts.itemCount > 0;
  return { labels, uncategorised: hasUncategorised ? counts : null, isError, refetch };
}
