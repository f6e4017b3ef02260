import { formatFileSize } from './file-size';

it.each([
  [12, '1 KB'],
  [999_600, '1 MB'],
  [4_240_000, '4.2 MB'],
  [212_400_000, '212 MB'],
  [4_000_000_000, '4 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
