import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Drive may return fewer files than `pageSize` asks for. */
const PAGE_SIZE = 3;

interface MockFile {
  id: string;
  name: string;
  bytes: Buffer;
}

interface MockResponse {
  status: number;
  body?: string | Buffer;
}

export function createErrorResponse(status: number, reason: string): MockResponse {
  const error = { code: status, message: reason, errors: [{ domain: 'global', reason }] };
  return { status, body: JSON.stringify({ error }, null, 2) };
}

/** Returns the bodies of a `multipart/related` request. Latin-1 keeps each byte one character. */
function parseParts(contentType: string, body: Buffer): Buffer[] {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(contentType)?.[1];
  const parts = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`).slice(1, -1);
  return parts.map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
}

/** The part of Drive v3 that sync uses, on the loopback interface. */
export class MockDriveServer {
  files: MockFile[] = [];
  validToken = 'token-1';
  /** Each replaces the normal response to one request. */
  readonly queuedResponses: MockResponse[] = [];
  requestCount = 0;
  private lastFileId = 0;

  private readonly server = createServer(async (request, response) => {
    const requestBody = await buffer(request);
    this.requestCount += 1;
    const { status, body } =
      this.queuedResponses.shift() ?? this.handleRequest(request, requestBody);
    response.writeHead(status, { Connection: 'close' }).end(body);
  });

  /** Returns the base URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
  }

  /** Makes the server close each connection without a response. */
  dropConnections(): void {
    this.server.on('connection', (socket) => socket.destroy());
  }

  addFile(name: string, bytes: Uint8Array): MockFile {
    this.lastFileId += 1;
    const file = { id: `file${this.lastFileId}`, name, bytes: Buffer.from(bytes) };
    this.files.push(file);
    return file;
  }

  private handleRequest({ method, url, headers }: IncomingMessage, body: Buffer): MockResponse {
    if (headers.authorization !== `Bearer ${this.validToken}`)
      return createErrorResponse(401, 'authError');
    const { pathname, searchParams } = new URL(url!, 'http://127.0.0.1');
    if (method === 'GET' && pathname === '/drive/v3/files') return this.listFiles(searchParams);
    if (method === 'POST' && pathname === '/upload/drive/v3/files') {
      return searchParams.get('uploadType') === 'multipart'
        ? this.createFile(parseParts(headers['content-type'] ?? '', body))
        : createErrorResponse(400, 'badRequest');
    }

    const file = this.files.find(({ id }) => pathname === `/drive/v3/files/${id}`);
    if (!file) return createErrorResponse(404, 'notFound');
    if (method === 'DELETE') {
      this.files = this.files.filter((other) => other !== file);
      return { status: 204 };
    }
    const isMediaRequest = searchParams.get('alt') === 'media';
    return { status: 200, body: isMediaRequest ? file.bytes : JSON.stringify({ id: file.id }) };
  }

  private listFiles(parameters: URLSearchParams): MockResponse {
    if (parameters.get('spaces') !== 'appDataFolder')
      return createErrorResponse(403, 'insufficientPermissions');
    const queriedName = /^name = '(.*)'$/.exec(parameters.get('q') ?? '')?.[1];
    const matches = this.files.filter(({ name }) => name === (queriedName ?? name));
    const start = Number(parameters.get('pageToken')?.replace('~!+/', '') ?? 0);
    const end = start + PAGE_SIZE;
    const files = matches.slice(start, end).map(({ id, name }) => ({ id, name }));
    const hasNextPage = end < matches.length && parameters.get('fields')?.includes('nextPageToken');
    return {
      status: 200,
      body: JSON.stringify({ files, ...(hasNextPage && { nextPageToken: `~!+/${end}` }) }),
    };
  }

  private createFile([metadata, bytes]: Buffer[]): MockResponse {
    if (!metadata || !bytes) return createErrorResponse(400, 'badContent');
    const { name, parents } = JSON.parse(metadata.toString());
    if (parents?.[0] !== 'appDataFolder')
      return createErrorResponse(403, 'insufficientPermissions');
    return { status: 200, body: JSON.stringify({ id: this.addFile(name, bytes).id, name }) };
  }
}
