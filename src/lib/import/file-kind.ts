import type { ExternalFile } from '@/services/import-picker';

export type FileKind = 'pdf' | 'image' | 'text';

const KIND_PATTERNS: readonly { kind: FileKind; name: RegExp; mimeType: RegExp }[] = [
  { kind: 'pdf', name: /\.pdf$/i, mimeType: /^application\/pdf\b/i },
  { kind: 'image', name: /\.(jpe?g|png|hei[cf]|webp|gif|bmp|tiff?|avif)$/i, mimeType: /^image\//i },
  { kind: 'text', name: /\.(txt|text|md|markdown)$/i, mimeType: /^text\/(plain|(x-)?markdown)\b/i },
];

/** The name decides first, because apps often label an attachment `application/octet-stream`. */
export function getFileKind({ name, mimeType }: ExternalFile): FileKind | null {
  const match =
    KIND_PATTERNS.find((pattern) => pattern.name.test(name ?? '')) ??
    KIND_PATTERNS.find((pattern) => pattern.mimeType.test(mimeType ?? ''));
  return match?.kind ?? null;
}
