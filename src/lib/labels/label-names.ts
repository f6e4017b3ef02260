import { MAX_LABEL_LENGTH } from '@/lib/limits';
import { foldText } from '@/lib/search/fold-text';
import { collapseWhitespace, countCharacters } from '@/lib/text/length';

import type { LabelKind } from './label';

export type LabelNameError = 'labelNameEmpty' | 'labelNameTooLong' | 'labelNameReserved';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
const RESERVED_CATEGORY_KEYS = ['uncategorised', 'uncategorized'];

/** Returns the name as it is stored and shown. A tag is lower case and has no leading `#`. */
export function normalizeLabelName(kind: LabelKind, input: string): string {
  const name = collapseWhitespace(input.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''));
  return kind === 'tag' ? name.replace(/^[#＃\s]+/, '').toLowerCase() : name;
}

/** Names with equal keys are one label. Only a leading `#` is dropped, so `c#` is not `c`. */
export function getLabelKey(name: string): string {
  // Upper-casing first folds ß to ss and final sigma to sigma.
  const foldedName = name.normalize('NFKC').toUpperCase().toLowerCase();
  // iOS types a curly apostrophe where the model and other keyboards write a straight one.
  return foldedName.replace(/^#+|[\s\u2010-\u2015-]/g, '').replaceAll('’', "'");
}

/** Checks a name that `normalizeLabelName` returned. */
export function validateLabelName(kind: LabelKind, name: string): LabelNameError | null {
  const key = getLabelKey(name);
  if (key === '') return 'labelNameEmpty';
  if (countCharacters(name) > MAX_LABEL_LENGTH[kind]) return 'labelNameTooLong';
  if (kind === 'category' && RESERVED_CATEGORY_KEYS.includes(key)) return 'labelNameReserved';
  return null;
}

export function formatLabelName(kind: LabelKind, name: string): string {
  return kind === 'tag' ? `#${name}` : name;
}

/** Ignores accents too, as search does. */
export function filterLabelsByName<Named extends { name: string }>(
  labels: readonly Named[],
  input: string,
): readonly Named[] {
  const key = foldText(getLabelKey(input.trim()));
  if (key === '') return labels;
  return labels.filter((label) => foldText(getLabelKey(label.name)).includes(key));
}

/** Keeps the first spelling of each name, and drops names that are empty. */
export function removeDuplicateNames(names: readonly string[]): string[] {
  const keys = names.map(getLabelKey);
  return names.filter(
    (name, index) => keys[index] !== '' && keys.indexOf(getLabelKey(name)) === index,
  );
}
