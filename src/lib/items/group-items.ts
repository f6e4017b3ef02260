import dayjs from 'dayjs';

import type { ItemListEntry } from './list-items';

export type ItemGroup = 'pinned' | 'today' | 'yesterday' | 'pastWeek' | 'month';

export interface GroupedItem {
  item: ItemListEntry;
  /** Set on the first item of each group. A `month` group is the month of `item.createdAt`. */
  heading: ItemGroup | null;
}

function getGroup(item: ItemListEntry, today: dayjs.Dayjs): ItemGroup {
  if (item.isPinned) return 'pinned';
  const ageInDays = today.diff(dayjs(item.createdAt).startOf('day'), 'day');
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  return ageInDays < 7 ? 'pastWeek' : 'month';
}

/** Marks where the headings go in a list that is in the order of `listRecentItems`. */
export function groupItems(items: readonly ItemListEntry[], currentTime: number): GroupedItem[] {
  const today = dayjs(currentTime).startOf('day');
  let previousKey = '';
  return items.map((item) => {
    const group = getGroup(item, today);
    const key = group === 'month' ? dayjs(item.createdAt).format('YYYY-MM') : group;
    const heading = key === previousKey ? null : group;
    previousKey = key;
    return { item, heading };
  });
}
