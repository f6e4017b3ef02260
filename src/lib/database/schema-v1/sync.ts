export const SYNC_SCHEMA = `
  -- One row for each record that has changed on this device since sync last gave it a version.
  CREATE TABLE record_changes (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    changed_at INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  -- device_id is stored with the counters that it labels, so that they restart only together.
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    device_id TEXT NOT NULL,
    stop_reason TEXT
  );

  -- The current version of each record. vector is a JSON object of change counts by device id.
  CREATE TABLE sync_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    object_id TEXT NOT NULL,
    vector TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  -- Objects that leave the cloud once the versions that replace them are there.
  CREATE TABLE sync_superseded_objects (object_id TEXT PRIMARY KEY) WITHOUT ROWID;

  -- Every media file that a synced item has named. A row outlives its file, so that an object
  -- that one listing omitted is removed after a later one.
  CREATE TABLE sync_media (path TEXT PRIMARY KEY, object_id TEXT NOT NULL) WITHOUT ROWID;

  -- Files that an item arrived without. Each is downloaded when the cloud has it.
  CREATE TABLE sync_missing_media (path TEXT PRIMARY KEY) WITHOUT ROWID;
`;
