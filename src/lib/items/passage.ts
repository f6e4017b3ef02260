/** A range of an item's text in UTF-16 offsets, `end` excluded. */
export interface Passage {
  /** The page whose recognised text the offsets refer to, or null for the body. */
  pageIndex: number | null;
  start: number;
  end: number;
}
