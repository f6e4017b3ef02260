/** Categories and tags have the same columns; `lib/labels` describes them. */
function createLabelTable(table: string): string {
  return `
    CREATE TABLE ${table} (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      name_key TEXT NOT NULL,
      created_by_ai INTEGER NOT NULL,
      is_retired INTEGER NOT NULL DEFAULT 0,
      merged_into_id TEXT,
      resolved_id TEXT
    );
    CREATE INDEX ${table}_by_name_key ON ${table} (name_key);
    CREATE INDEX ${table}_by_resolved_id ON ${table} (resolved_id);
    CREATE INDEX ${table}_by_merged_into_id ON ${table} (merged_into_id);
  `;
}

/** Times are milliseconds since the Unix epoch. */
export const CONTENT_SCHEMA = `
  CREATE TABLE device (is_ai_available INTEGER NOT NULL);
  INSERT INTO device (is_ai_available) VALUES (0);

  ${createLabelTable('categories')}
  ${createLabelTable('tags')}

  -- body is last, so that reading a list row does not load its overflow pages.
  CREATE TABLE items (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    source TEXT NOT NULL CHECK (source IN ('scan', 'voice', 'manual')),
    ai_status TEXT NOT NULL
      CHECK (ai_status IN ('pending', 'done', 'failed', 'unsupported', 'edited')),
    category_id TEXT REFERENCES categories (id),
    is_summary_edited INTEGER NOT NULL DEFAULT 0,
    is_category_edited INTEGER NOT NULL DEFAULT 0,
    are_tags_edited INTEGER NOT NULL DEFAULT 0,
    is_pinned INTEGER NOT NULL DEFAULT 0,
    conflict_of_id TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    summary TEXT,
    preview TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX items_by_recency ON items (is_pinned, created_at, id);
  CREATE INDEX items_by_category ON items (category_id, source);
  -- Counting by source and filtering by it read this index and no row.
  CREATE INDEX items_by_id_with_source ON items (id, source, created_at);
  CREATE INDEX items_by_ai_status ON items (ai_status);

  CREATE TABLE pages (
    id TEXT NOT NULL,
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    image_path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    ocr_text TEXT NOT NULL,
    PRIMARY KEY (item_id, position)
  );
  CREATE INDEX pages_by_image_path ON pages (image_path);

  -- levels is a JSON array of input levels in 0..1, for the waveform.
  CREATE TABLE audio_clips (
    id TEXT NOT NULL,
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    file_path TEXT NOT NULL,
    duration_sec INTEGER NOT NULL,
    language TEXT NOT NULL,
    levels TEXT NOT NULL,
    PRIMARY KEY (item_id, position)
  );
  CREATE INDEX audio_clips_by_file_path ON audio_clips (file_path);

  CREATE TABLE item_tags (
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id),
    position INTEGER NOT NULL,
    from_ai INTEGER NOT NULL,
    PRIMARY KEY (item_id, tag_id)
  ) WITHOUT ROWID;
  CREATE INDEX item_tags_by_tag ON item_tags (tag_id);

  -- result is the model's latest output as JSON, kept apart from the fields that the user set.
  CREATE TABLE ai_results (
    item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    result TEXT NOT NULL
  );

  CREATE TABLE tombstones (id TEXT PRIMARY KEY, deleted_at INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE purged_item_ids (id TEXT PRIMARY KEY) WITHOUT ROWID;

  -- citations is a JSON array of item ids and text offsets. It holds no text of an item.
  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    is_not_found INTEGER NOT NULL DEFAULT 0,
    citations TEXT NOT NULL DEFAULT '[]',
    scope_item_id TEXT,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX chat_messages_by_time ON chat_messages (created_at, id);

  CREATE TABLE work_profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    organisation TEXT NOT NULL,
    department TEXT NOT NULL,
    role TEXT NOT NULL,
    duties TEXT NOT NULL
  );

  CREATE TABLE jobs (
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('organise', 'embed')),
    priority INTEGER NOT NULL,
    overwrites_edits INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (item_id, kind)
  ) WITHOUT ROWID;
  CREATE INDEX jobs_by_priority ON jobs (priority, kind);
`;
