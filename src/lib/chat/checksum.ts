const MULTIPLIER = 16_777_619;

function appendCodeUnit(checksum: number, codeUnit: number): number {
  return (Math.imul(checksum, MULTIPLIER) + codeUnit) | 0;
}

/** A 32-bit polynomial hash. Stored citations hold it, so its definition must never change. */
export function getChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = appendCodeUnit(checksum, text.charCodeAt(index));
  }
  return checksum;
}

/** Returns the offset of the first `length` code units with `checksum`, or -1 (Rabin-Karp). */
export function findByChecksum(text: string, length: number, checksum: number): number {
  if (length > text.length) return -1;
  const outgoingFactor = getChecksum('\u0001'.padEnd(length + 1, '\0'));
  let current = getChecksum(text.slice(0, length));
  for (let start = 0; start + length <= text.length; start += 1) {
    if (current === checksum) return start;
    const outgoing = Math.imul(text.charCodeAt(start), outgoingFactor);
    current = appendCodeUnit(current, text.charCodeAt(start + length) - outgoing);
  }
  return -1;
}
