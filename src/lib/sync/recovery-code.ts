import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import { CodedError } from '@/services/coded-error';

const KEY_BYTE_COUNT = 32;
const CHECKSUM_BYTE_COUNT = 3;

export const RECOVERY_CODE_LENGTH = 56;

export type RecoveryCodeError = 'codeTooShort' | 'codeTooLong' | 'codeMistyped';

function encodeKey(key: Uint8Array): string {
  return base32crockford.encode(concatBytes(key, sha256(key).subarray(0, CHECKSUM_BYTE_COUNT)));
}

/** Returns the key and its checksum in Crockford's Base32, in groups of four characters. */
export function formatRecoveryCode(key: Uint8Array): string {
  return encodeKey(key).replace(/.{4}(?!$)/g, '$& ');
}

/** Drops separators, and replaces the letters that the alphabet omits with their look-alikes. */
export function normalizeRecoveryCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replaceAll('U', 'V');
}

/** Returns the key, or throws a `RecoveryCodeError`. */
export function parseRecoveryCode(input: string): Uint8Array {
  const code = normalizeRecoveryCode(input);
  if (code.length !== RECOVERY_CODE_LENGTH) {
    throw new CodedError<RecoveryCodeError>(
      code.length < RECOVERY_CODE_LENGTH ? 'codeTooShort' : 'codeTooLong',
      `Recovery code length is ${code.length}, expected ${RECOVERY_CODE_LENGTH}`,
    );
  }
  const key = /^[0-9A-Z]+$/.test(code)
    ? base32crockford.decode(code).slice(0, KEY_BYTE_COUNT)
    : null;
  if (!key || encodeKey(key) !== code) {
    throw new CodedError<RecoveryCodeError>('codeMistyped', 'Recovery code checksum is invalid');
  }
  return key;
}

/** Identifies `key` in object names. It shares no digit of the hash with the checksum. */
export function getKeyFingerprint(key: Uint8Array): string {
  return bytesToHex(sha256(key).subarray(-8));
}
