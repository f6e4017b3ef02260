import type { CloudErrorCode } from '@/services/cloud-storage';
import { CodedError, getErrorCode } from '@/services/coded-error';

const REQUEST_TIMEOUT_MS = 120_000;
const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const AUTHORIZATION_ERROR_CODES: Partial<Record<string, CloudErrorCode>> = {
  consentRequired: 'accountMissing',
  consentCancelled: 'signInCancelled',
  networkUnavailable: 'offline',
};

export interface DriveOptions {
  baseUrl: string;
  authorize(isInteractive: boolean): Promise<string>;
  clearToken(token: string): Promise<void>;
  /** The delay before each retry of a request that failed with a rate limit or a server error. */
  retryDelaysMs?: readonly number[];
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  contentType?: string;
  body?: Uint8Array<ArrayBuffer>;
}

interface DriveResponse {
  status: number;
  body: Uint8Array;
}

/** Returns `error.errors[0].reason`. The body of a proxy's error page is not JSON. */
function getErrorReason({ body }: DriveResponse): string {
  return /"reason"\s*:\s*"(\w+)"/.exec(new TextDecoder().decode(body))?.[1] ?? 'unknown';
}

function isRetryable(response: DriveResponse): boolean {
  const { status } = response;
  const isRateLimit = status === 403 && RATE_LIMIT_REASONS.includes(getErrorReason(response));
  return isRateLimit || status === 429 || status >= 500;
}

function createResponseError({ method }: DriveRequest, response: DriveResponse): CodedError {
  const reason = getErrorReason(response);
  let code: CloudErrorCode = 'cloudUnavailable';
  if (response.status === 401 || reason === 'insufficientPermissions') code = 'accountMissing';
  if (reason === 'storageQuotaExceeded') code = 'cloudFull';
  return new CodedError(
    code,
    `Drive responded to ${method} with status ${response.status} (${reason})`,
  );
}

function throwAuthorizationError(cause: unknown): never {
  const nativeCode = getErrorCode(cause);
  const code = AUTHORIZATION_ERROR_CODES[nativeCode] ?? 'cloudUnavailable';
  throw new CodedError(code, `Authorization failed with ${nativeCode}`, { cause });
}

/** Sends authorised requests to Drive, refreshing the token and retrying temporary failures. */
export class DriveRequests {
  private token: string | null = null;

  constructor(private readonly options: DriveOptions) {}

  async authorize(isInteractive: boolean): Promise<string> {
    this.token = null;
    this.token = await this.options.authorize(isInteractive).catch(throwAuthorizationError);
    return this.token;
  }

  /** Returns the response body, or null for status 404. */
  async sendRequest(request: DriveRequest): Promise<Uint8Array | null> {
    let response = await this.sendWithToken(request);
    for (const delayMs of this.options.retryDelaysMs ?? RETRY_DELAYS_MS) {
      if (!isRetryable(response)) break;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      response = await this.sendWithToken(request);
    }
    if (response.status === 404) return null;
    if (response.status >= 300) throw createResponseError(request, response);
    return response.body;
  }

  /** A token lasts about an hour, so status 401 gets one more attempt with a new token. */
  private async sendWithToken(request: DriveRequest): Promise<DriveResponse> {
    const token = this.token ?? (await this.authorize(false));
    const response = await this.fetchResponse(request, token);
    if (response.status !== 401) return response;
    await this.options.clearToken(token).catch(throwAuthorizationError);
    return this.fetchResponse(request, await this.authorize(false));
  }

  private async fetchResponse(
    { method, path, contentType, body }: DriveRequest,
    token: string,
  ): Promise<DriveResponse> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(this.options.baseUrl + path, {
        method,
        headers: {
          Authorization: `Bearer ${token}`,
          ...(contentType && { 'Content-Type': contentType }),
        },
        body,
        signal: controller.signal,
      });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw new CodedError<CloudErrorCode>('offline', `The ${method} request got no response`, {
        cause,
      });
    } finally {
      clearTimeout(timeout);
    }
  }
}
