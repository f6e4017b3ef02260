import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/services/cipher';
import { CodedError } from '@/services/coded-error';

/** Raise it with any change to the envelope or to the records inside it. */
export const FORMAT_VERSION = 1;

const MAGIC = utf8ToBytes('SHF');
const HEADER = Uint8Array.of(...MAGIC, FORMAT_VERSION);

export type EnvelopeError = 'objectDamaged' | 'objectTooNew';

/** Authenticating the name keeps the bytes of one object from passing for another. */
function createAdditionalData(name: string): Uint8Array {
  return concatBytes(HEADER, utf8ToBytes(name));
}

export async function sealEnvelope(
  cipher: Cipher,
  key: Uint8Array,
  name: string,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return concatBytes(HEADER, await cipher.encrypt(key, plaintext, createAdditionalData(name)));
}

/** Returns the plaintext, or rejects with an `EnvelopeError`. */
export async function openEnvelope(
  cipher: Cipher,
  key: Uint8Array,
  name: string,
  envelope: Uint8Array,
): Promise<Uint8Array> {
  const hasMagic = MAGIC.every((byte, index) => envelope[index] === byte);
  const version = hasMagic ? (envelope[MAGIC.length] ?? 0) : 0;
  if (version !== FORMAT_VERSION) {
    throw new CodedError<EnvelopeError>(
      version > FORMAT_VERSION ? 'objectTooNew' : 'objectDamaged',
      `${name} has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  try {
    return await cipher.decrypt(key, envelope.slice(HEADER.length), createAdditionalData(name));
  } catch (cause) {
    throw new CodedError<EnvelopeError>('objectDamaged', `${name} failed authentication`, {
      cause,
    });
  }
}
