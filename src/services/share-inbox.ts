import type { ExternalFile } from './import-picker';

export interface IncomingShare {
  /** Plain text and links. A link is never fetched. */
  texts: string[];
  files: ExternalFile[];
  /** Removes the share and its files from the inbox, unless a newer share has replaced it. */
  acknowledge(): void;
}

/** Holds the latest content that another app shared, across launches, until it is acknowledged. */
export interface ShareInbox {
  /** Returns null when the inbox is empty, or when this launch has already read its share. */
  readShare(): Promise<IncomingShare | null>;
  /** Reports a share that arrives while the app runs. Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}
