/**
 * `uncompacted_deletion_count` is the number of items deleted since `compactIndexes` last finished.
 * With the default `usermerge` of 4, a `merge` command can stop before an unfinished merge is done.
 * `rebuild` drops the entries and page keys that version 1 kept of deleted rows.
 * A label's `name_key` has straight apostrophes only.
 */
export const SCHEMA_V2 = `
  ALTER TABLE device ADD COLUMN uncompacted_deletion_count INTEGER NOT NULL DEFAULT 0;

  INSERT INTO item_index (item_index, rank) VALUES ('usermerge', 2);
  INSERT INTO chunk_index (chunk_index, rank) VALUES ('usermerge', 2);
  INSERT INTO item_index (item_index) VALUES ('rebuild');
  INSERT INTO chunk_index (chunk_index) VALUES ('rebuild');

  UPDATE categories SET name_key = replace(name_key, '’', '''');
  UPDATE tags SET name_key = replace(name_key, '’', '''');
`;
