import { unescape } from 'node:querystring';

export interface DownloadLimits {
  maxBytes: number;
  timeoutMs: number;
  signal?: AbortSignal;
}

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP status ${status}`);
  }
}

/** Returns the body at `url`. Errors leave the address out, because it can contain a key. */
export async function downloadBody(url: string, limits: DownloadLimits): Promise<Buffer> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  const timer = setTimeout(
    () => controller.abort(new Error(`No complete response within ${limits.timeoutMs} ms`)),
    limits.timeoutMs,
  );
  // AbortSignal.any leaks on Node 20 when one of its signals lives as long as the process.
  limits.signal?.addEventListener('abort', abortDownload);
  try {
    const response = await fetch(createRequest(url), { signal: controller.signal });
    if (!response.ok) throw new HttpStatusError(response.status);
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (byteCount > limits.maxBytes) throw new Error(`Response body exceeds ${limits.maxBytes} bytes`);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the reason in `cause`.
    throw error instanceof TypeError && error.cause ? error.cause : error;
  } finally {
    clearTimeout(timer);
    limits.signal?.removeEventListener('abort', abortDownload);
    abortDownload();
  }
}

/** Returns `url` without the parts that can contain a secret, for a log line or an error message. */
export function redactUrl(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

/** fetch rejects an address with a user or password, and quotes both in its error. */
function createRequest(url: string): Request {
  const { origin, pathname, search, username, password } = new URL(url);
  const credentials = Buffer.from(`${unescape(username)}:${unescape(password)}`).toString('base64');
  return new Request(origin + pathname + search, {
    headers: username || password ? { authorization: `Basic ${credentials}` } : {},
  });
}
