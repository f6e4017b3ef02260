/** Text lengths are in code points; see `countCharacters`. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_SUMMARY_LENGTH = 400;
export const MAX_BODY_LENGTH = 1_000_000;
export const MAX_LABEL_LENGTH = { category: 40, tag: 30 } as const;
export const MAX_DUTIES_LENGTH = 1_000;
export const MAX_PAGE_COUNT = 100;
export const MAX_PAGE_SIDE_PIXELS = 2_000;
