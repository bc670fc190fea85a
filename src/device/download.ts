import { fetch } from 'expo/fetch';

export interface DownloadRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  /** Shown in the share sheet; must contain no path separator. */
  fileName: string;
  mimeType: string;
}

/** The reply was not the requested file. `body` is its text, for the API layer to parse. */
export class DownloadError extends Error {
  readonly status: number;
  readonly body: string;

  constructor(status: number, body: string) {
    super(`Download returned status ${status} and no file`);
    this.status = status;
    this.body = body;
  }
}

// Covers the whole transfer, and an export of all activity can exceed 100 MB.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns the response body as a stream, which XHR cannot do. */
export async function openDownloadStream({
  url,
  method,
  headers,
  body,
  mimeType,
}: DownloadRequest): Promise<ReadableStream<Uint8Array<ArrayBuffer>>> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, { method, headers, body, signal });
  // A captive portal answers 200 with an HTML page.
  const hasExpectedType = response.headers.get('Content-Type')?.startsWith(mimeType);
  if (!response.ok || !hasExpectedType || !response.body) {
    throw new DownloadError(response.status, await response.text());
  }
  return response.body;
}
