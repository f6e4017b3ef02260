export const DRAFT_SCHEMA = `
  -- item_id has no foreign key: an edit outlives a deletion that arrives by sync.
  -- base is the JSON of the item's fields when the edit began, and null for a new item.
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    item_id TEXT UNIQUE,
    source TEXT NOT NULL CHECK (source IN ('scan', 'voice', 'manual')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    has_field_changes INTEGER NOT NULL DEFAULT 0,
    title TEXT NOT NULL DEFAULT '',
    summary TEXT NOT NULL DEFAULT '',
    category_name TEXT,
    tag_names TEXT NOT NULL DEFAULT '[]',
    body TEXT NOT NULL DEFAULT '',
    base TEXT
  );

  CREATE TABLE draft_pages (
    id TEXT NOT NULL,
    draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    image_path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    ocr_status TEXT NOT NULL DEFAULT 'pending' CHECK (ocr_status IN ('pending', 'done', 'failed')),
    ocr_text TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (draft_id, id)
  );

  -- duration_sec is null while the clip is being recorded.
  CREATE TABLE draft_clips (
    id TEXT NOT NULL,
    draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    file_path TEXT NOT NULL,
    duration_sec INTEGER,
    language TEXT NOT NULL,
    levels TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (draft_id, id)
  );
`;
