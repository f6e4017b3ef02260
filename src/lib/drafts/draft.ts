import type { AudioClip, ItemSource, Page } from '@/lib/items/item-content';
import {
  MAX_BODY_LENGTH,
  MAX_PAGE_COUNT,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/lib/limits';
import { countCharacters, isBlank } from '@/lib/text/length';

/** The category name that stands for the user's choice of "Uncategorised". */
export const UNCATEGORISED_NAME = '';

export interface DraftFields {
  title: string;
  body: string;
  summary: string;
  /** Null leaves the choice to AI. */
  categoryName: string | null;
  tagNames: string[];
}

export const EMPTY_FIELDS: DraftFields = {
  title: '',
  body: '',
  summary: '',
  categoryName: null,
  tagNames: [],
};

export interface DraftPage extends Page {
  ocrStatus: 'pending' | 'done' | 'failed';
}

export interface Draft {
  id: string;
  /** The item that the draft edits, or null for a new item. */
  itemId: string | null;
  source: ItemSource;
  createdAt: number;
  fields: DraftFields;
  /** The fields when the draft began. Saving writes only those that differ from these. */
  baseFields: DraftFields;
  pages: DraftPage[];
  clips: AudioClip[];
}

export interface DraftErrors {
  title?: 'titleTooLong';
  summary?: 'summaryTooLong';
  body?: 'itemEmpty' | 'bodyTooLong' | 'tooManyPages';
}

export function getChangedFields(fields: DraftFields, base: DraftFields): Partial<DraftFields> {
  const { title, body, summary, categoryName, tagNames } = fields;
  return {
    ...(title !== base.title && { title }),
    ...(body !== base.body && { body }),
    ...(summary !== base.summary && { summary }),
    ...(categoryName !== base.categoryName && { categoryName }),
    ...(tagNames.join('\n') !== base.tagNames.join('\n') && { tagNames }),
  };
}

export function hasFieldChanges(fields: DraftFields, base: DraftFields): boolean {
  return Object.keys(getChangedFields(fields, base)).length > 0;
}

/** Returns true when discarding the draft would lose something. */
export function hasUnsavedContent({ itemId, fields, baseFields, pages, clips }: Draft): boolean {
  return (
    hasFieldChanges(fields, baseFields) || (itemId === null && pages.length + clips.length > 0)
  );
}

export function validateDraft({ fields, pages, clips }: Draft): DraftErrors {
  const errors: DraftErrors = {};
  if (countCharacters(fields.title.trim()) > MAX_TITLE_LENGTH) errors.title = 'titleTooLong';
  if (countCharacters(fields.summary.trim()) > MAX_SUMMARY_LENGTH) {
    errors.summary = 'summaryTooLong';
  }
  if (countCharacters(fields.body) > MAX_BODY_LENGTH) errors.body = 'bodyTooLong';
  if (pages.length > MAX_PAGE_COUNT) errors.body = 'tooManyPages';
  if (isBlank(fields.body) && pages.length + clips.length === 0) {
    errors.body = 'itemEmpty';
  }
  return errors;
}
