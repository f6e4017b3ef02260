/** The app tokenises text itself (`lib/search/tokenize`), so FTS5 only splits at spaces. */
const TOKENIZER = `tokenize = "ascii tokenchars '.+#'"`;

/** Keeps a row of `label_terms` for each label. Search fills in `terms` when it finds null. */
function createLabelTriggers(table: string, kind: string): string {
  const resetTerms = `
    INSERT INTO label_terms (kind, label_id) VALUES ('${kind}', new.id)
    ON CONFLICT (kind, label_id) DO UPDATE SET terms = NULL;`;
  return `
    CREATE TRIGGER ${table}_after_insert AFTER INSERT ON ${table} BEGIN ${resetTerms} END;
    CREATE TRIGGER ${table}_after_rename AFTER UPDATE OF name ON ${table} BEGIN ${resetTerms} END;
    CREATE TRIGGER ${table}_after_delete AFTER DELETE ON ${table} BEGIN
      DELETE FROM label_terms WHERE kind = '${kind}' AND label_id = old.id;
    END;
  `;
}

/**
 * Both FTS5 tables store their own content: a contentless table marks a deleted row and keeps its
 * terms, whatever `secure-delete` says.
 */
export const SEARCH_SCHEMA = `
  -- rowid is items.row_id. labels holds one term for each row of label_terms.
  CREATE VIRTUAL TABLE item_index USING fts5(
    title, labels, summary, text, prefix = '1 2 3', ${TOKENIZER}
  );
  INSERT INTO item_index (item_index, rank) VALUES ('secure-delete', 1);

  CREATE TABLE label_terms (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    label_id TEXT NOT NULL,
    terms TEXT,
    UNIQUE (kind, label_id)
  );
  CREATE INDEX label_terms_by_terms ON label_terms (terms);
  ${createLabelTriggers('categories', 'category')}
  ${createLabelTriggers('tags', 'tag')}

  -- The offsets are UTF-16 offsets into the body, or into the text of the page at page_index.
  CREATE TABLE chunks (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    item_row_id INTEGER NOT NULL REFERENCES items (row_id) ON DELETE CASCADE,
    page_index INTEGER,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    language TEXT NOT NULL,
    heading TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX chunks_by_item ON chunks (item_row_id);
  CREATE INDEX chunks_by_language ON chunks (language, item_row_id);

  -- rowid is chunks.id. Both columns hold stems without stop words.
  CREATE VIRTUAL TABLE chunk_index USING fts5(title, text, ${TOKENIZER});
  INSERT INTO chunk_index (chunk_index, rank) VALUES ('secure-delete', 1);

  -- centre is the mean vector when the model had centre_vector_count vectors.
  -- revision grows whenever sign bits of the model change.
  CREATE TABLE embedding_models (
    id TEXT PRIMARY KEY,
    language TEXT NOT NULL,
    centre BLOB,
    centre_vector_count INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL DEFAULT 0
  );

  -- Apart from chunk_vectors, so that counting and prefiltering read no vector.
  CREATE TABLE chunk_embeddings (
    chunk_id INTEGER PRIMARY KEY REFERENCES chunks (id) ON DELETE CASCADE,
    item_row_id INTEGER NOT NULL,
    model_id TEXT NOT NULL,
    sign_bits BLOB
  );
  CREATE INDEX chunk_embeddings_by_model ON chunk_embeddings (model_id, item_row_id);
  CREATE INDEX chunk_embeddings_without_sign_bits ON chunk_embeddings (model_id)
    WHERE sign_bits IS NULL;

  CREATE TABLE chunk_vectors (
    chunk_id INTEGER PRIMARY KEY REFERENCES chunks (id) ON DELETE CASCADE,
    vector BLOB NOT NULL
  );
`;
