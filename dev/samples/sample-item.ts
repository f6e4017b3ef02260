import type { OrganiseOutput } from '@/lib/organise/organise-output';

import type { SamplePageName } from './sample-pages';

/** An item with pages is a scan, one with a duration is a voice memo, and any other is a note. */
export interface SampleItem {
  title: string;
  /** Defaults to the text of the pages. */
  body?: string;
  pageNames?: SamplePageName[];
  durationSec?: number;
  /** Defaults to 0. */
  daysAgo?: number;
  /** Local time of day as `HH:mm`. Defaults to now, which it never exceeds. */
  time?: string;
  isPinned?: boolean;
  /** Stored as the model's result. An item without it is queued for organising. */
  organised?: OrganiseOutput;
}
