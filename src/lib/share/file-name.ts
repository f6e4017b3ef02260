import { utf8ToBytes } from '@noble/hashes/utils.js';

import { collapseWhitespace, countCharacters, truncateText } from '@/lib/text/length';

const MAX_LENGTH = 80;
/** File systems allow 255 bytes. The rest is for a date, a number and an extension. */
const MAX_BYTE_COUNT = 200;
const DEFAULT_NAME = 'Sheaf';

/** What a file system rejects, what a `file:` URI gives a meaning to, and lone surrogates. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%^`{}[\]\p{Cc}\p{Cs}]/gu;
const DIRECTION_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Returns a file name, without extension, that iOS, Android, Windows and macOS all accept. */
export function toSafeFileName(title: string): string {
  const safeText = title
    .normalize('NFC')
    .replace(DIRECTION_CONTROLS, '')
    .replace(UNSAFE_CHARACTERS, ' ');
  let name = truncateText(collapseWhitespace(safeText).replace(/^[. ]+/, ''), MAX_LENGTH);
  while (utf8ToBytes(name).length > MAX_BYTE_COUNT) {
    name = truncateText(name, countCharacters(name) - 1);
  }
  return name.replace(/[. ]+$/, '').replace(WINDOWS_DEVICE_NAME, '$1_') || DEFAULT_NAME;
}
