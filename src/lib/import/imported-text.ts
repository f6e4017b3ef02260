import { MAX_BODY_LENGTH } from '@/lib/limits';
import { countCharacters } from '@/lib/text/length';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

/** UTF-8 takes at most 4 bytes a character and 3 for a byte-order mark. */
const MAX_TEXT_FILE_BYTES = MAX_BODY_LENGTH * 4 + 3;

/** Returns `text` as an item's body, with LF line ends. Throws when it is blank or too long. */
export function normalizeImportedText(text: string): string {
  const body = text
    .replace(/\r\n?/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd();
  if (body === '') throw new CodedError('textEmpty', 'The text holds only white space');
  const length = countCharacters(body);
  if (length > MAX_BODY_LENGTH) {
    throw new CodedError('textTooLong', `Text length ${length} exceeds ${MAX_BODY_LENGTH}`);
  }
  return body;
}

function decodeUtf8(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark and most binary files would decode, with NUL characters.
  if (bytes.includes(0)) throw new CodedError('textNotUtf8', 'The file contains a NUL byte');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CodedError('textNotUtf8', 'The file is not valid UTF-8', { cause: error });
  }
}

export async function readTextFile(fileStore: FileStore, path: string): Promise<string> {
  const size = (await fileStore.getSize(path)) ?? 0;
  if (size > MAX_TEXT_FILE_BYTES) {
    throw new CodedError('textTooLong', `File size ${size} exceeds ${MAX_TEXT_FILE_BYTES}`);
  }
  return normalizeImportedText(decodeUtf8(await fileStore.readBytes(path)));
}
