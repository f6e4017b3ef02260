/** Records of the ZIP format, as PKWARE's APPNOTE.TXT defines them. Sizes are of the fixed part. */
export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

export const METHOD_STORE = 0;
export const METHOD_DEFLATE = 8;

export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_UTF8_NAME = 0x0800;

export const ZIP_ERROR_CODES = [
  'archiveForeign',
  'archiveTruncated',
  'archiveDamaged',
  'archiveOversized',
  'archiveUnsafePath',
  'archiveEncrypted',
  'archiveCompression',
] as const;

export type ZipErrorCode = (typeof ZIP_ERROR_CODES)[number];
