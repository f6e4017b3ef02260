import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Page } from '@/lib/items/item-content';
import type { Passage } from '@/lib/items/passage';

export type TabRoutes = {
  Home: undefined;
  /** Each visit with parameters replaces the query and filters. A null `categoryId` is "Uncategorised". */
  Search: { query?: string; categoryId?: string | null; tagId?: string } | undefined;
  /** `scopeItemId` limits the next questions to one item. */
  Ask: { scopeItemId?: string } | undefined;
  Organise: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Scan: { draftId: string };
  Record: { draftId: string };
  Editor: { draftId: string };
  Item: { itemId: string; passage?: Passage };
  PageViewer: { pages: Page[]; initialIndex: number };
  Settings: undefined;
  WorkProfile: undefined;
  Subscription: undefined;
  AIStatus: undefined;
  Legal: { document: 'privacy' | 'terms' };
  DeleteData: undefined;
  Sync: undefined;
  Export: undefined;
  Restore: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
