export interface OutgoingMessage {
  url: string;
  body: string | null;
}

const IN_MEMORY_PROTOCOLS = ['blob:', 'data:'];

function hasContent(text: string, contentWords: readonly string[]): boolean {
  return contentWords.some((word) => text.toLowerCase().includes(word));
}

export function isLocalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return IN_MEMORY_PROTOCOLS.includes(protocol) || hostname === 'localhost';
}

/**
 * Returns why a request or socket message is a leak, or null. The app only fetches its own files,
 * so any request body counts as content. Metro's socket sends messages of its own.
 */
export function describeLeak(
  { url, body }: OutgoingMessage,
  contentWords: readonly string[],
): string | null {
  const { protocol } = new URL(url);
  if (IN_MEMORY_PROTOCOLS.includes(protocol)) return null;
  if (!isLocalUrl(url)) return `${url} leaves localhost`;
  if (hasContent(`${url} ${body ?? ''}`, contentWords)) return `${url} carries content`;
  return body !== null && protocol !== 'ws:' ? `${url} has a request body` : null;
}
