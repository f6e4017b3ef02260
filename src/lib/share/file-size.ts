const UNITS = ['KB', 'MB', 'GB'];

/** Returns a size such as `4.2 MB` or `212 MB`, in the decimal units that both platforms show. */
export function formatFileSize(byteCount: number): string {
  let value = Math.max(1, byteCount / 1_000);
  let unitIndex = 0;
  while (Math.round(value) >= 1_000 && unitIndex < UNITS.length - 1) {
    value /= 1_000;
    unitIndex += 1;
  }
  const fractionDigitCount = value < 10 && unitIndex > 0 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${UNITS[unitIndex]}`;
}
