/**
 * On both phones, expo-sqlite ends a text at its first U+0000, which pasted text and PDFs can hold.
 * A space keeps the rest of the text, and its offsets.
 */
export function replaceNullCharacters(text: string): string {
  return text.replaceAll('\0', ' ');
}
