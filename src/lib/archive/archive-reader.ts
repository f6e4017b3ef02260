import { concatBytes } from '@noble/hashes/utils.js';
import type { z } from 'zod';

import { mediaPathSchema } from '@/lib/items/item-content';
import type { ChunkHandler } from '@/lib/media/file-streams';
import { MEDIA_DIRECTORY } from '@/lib/media/media-files';
import { readZipEntries, type ZipEntry } from '@/lib/zip/zip-directory';
import { extractEntry } from '@/lib/zip/zip-entry';
import { ZIP_ERROR_CODES } from '@/lib/zip/zip-format';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

import {
  ARCHIVE_VERSION,
  LIBRARY_RECORD_NAME,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  MAX_RECORD_SIZE,
  type Manifest,
} from './archive-format';

/** More than any part holds, with the files that macOS adds to a ZIP counted. */
const MAX_EXTRACTED_SIZE = 2 ** 32;

/** Google Drive and mail services put the files of one download into a ZIP of their own. */
const EXPORT_FILE_PATTERN = /(^|\/)sheaf[^/]*\.zip$/i;

export const ARCHIVE_ERROR_CODES = [
  ...ZIP_ERROR_CODES,
  'archiveTooNew',
  'archiveIncomplete',
  'archiveHasSeveralExports',
  'archiveNested',
] as const;

export type ArchiveErrorCode = (typeof ARCHIVE_ERROR_CODES)[number];

export function createArchiveError(code: ArchiveErrorCode, message: string): CodedError {
  return new CodedError(code, message);
}

/** Returns the entries by their names relative to the manifest, which re-zipping can nest. */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const manifests = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
  const [manifest] = manifests;
  if (!manifest) {
    const isNested = entries.some(({ name }) => EXPORT_FILE_PATTERN.test(name));
    const code = isNested ? 'archiveNested' : 'archiveForeign';
    throw createArchiveError(code, `No entry is ${MANIFEST_NAME}`);
  }
  if (manifests.length > 1) {
    throw createArchiveError('archiveHasSeveralExports', `Found ${manifests.length} manifests`);
  }
  const root = manifest.name.slice(0, -MANIFEST_NAME.length);
  const nestedEntries = entries.filter(({ name }) => name.startsWith(root));
  return new Map(nestedEntries.map((entry) => [entry.name.slice(root.length), entry]));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** Reads the entries of one export file by name. Entry names never become paths on disk. */
export class ArchiveReader {
  private constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
    private readonly entries: Map<string, ZipEntry>,
  ) {}

  static async open(fileStore: FileStore, path: string): Promise<ArchiveReader> {
    return new ArchiveReader(fileStore, path, indexEntries(await readZipEntries(fileStore, path)));
  }

  requireEntry(name: string): ZipEntry {
    const entry = this.entries.get(name);
    if (!entry) throw createArchiveError('archiveIncomplete', `The entry ${name} is missing`);
    return entry;
  }

  listMediaPaths(): string[] {
    // The prefix test comes first, because a failed parse is slow and most entries would fail.
    return [...this.entries.keys()].filter(
      (name) => name.startsWith(MEDIA_DIRECTORY) && mediaPathSchema.safeParse(name).success,
    );
  }

  sumSizes(names: readonly string[]): number {
    return names.reduce((sum, name) => sum + this.requireEntry(name).size, 0);
  }

  extractFile(name: string, onChunk: ChunkHandler): Promise<void> {
    return extractEntry(this.fileStore, this.path, this.requireEntry(name), onChunk);
  }

  async readRecord<Value>(name: string, schema: z.ZodType<Value>): Promise<Value> {
    const { size } = this.requireEntry(name);
    if (size > MAX_RECORD_SIZE) {
      throw createArchiveError('archiveOversized', `${name} has ${size} bytes`);
    }
    const chunks: Uint8Array[] = [];
    await this.extractFile(name, (chunk) => void chunks.push(chunk));
    const result = schema.safeParse(parseJson(concatBytes(...chunks)));
    if (!result.success) throw createArchiveError('archiveDamaged', `${name} fails its schema`);
    return result.data;
  }

  async readManifest(): Promise<Manifest> {
    const header = await this.readRecord(MANIFEST_NAME, manifestHeaderSchema).catch((error) => {
      // Many other formats have a file of the same name.
      const isForeign =
        getErrorCode(error) === 'archiveDamaged' && !this.entries.has(LIBRARY_RECORD_NAME);
      throw isForeign ? createArchiveError('archiveForeign', 'The manifest is foreign') : error;
    });
    if (header.version > ARCHIVE_VERSION) {
      throw createArchiveError('archiveTooNew', `The format version is ${header.version}`);
    }
    const extractedSize = this.sumSizes([...this.entries.keys()]);
    if (extractedSize > MAX_EXTRACTED_SIZE) {
      throw createArchiveError('archiveOversized', `The entries have ${extractedSize} bytes`);
    }
    return this.readRecord(MANIFEST_NAME, manifestSchema);
  }
}
