export const DISK_STATES = ['has space', 'full'] as const;
export const DATABASE_STATES = ['opens', 'fails to open'] as const;

/** The switches that the database and the file store share. */
export interface StorageFaults {
  disk: (typeof DISK_STATES)[number];
  database: (typeof DATABASE_STATES)[number];
}
