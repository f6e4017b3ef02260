export const SYNC_SCHEMA = `
  -- One row for each record that has changed on this device since it was last uploaded.
  CREATE TABLE record_changes (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    changed_at INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;
`;
