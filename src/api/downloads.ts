import axios from 'axios';
import { z } from 'zod';

import { createAuthHeaders } from '@/api/client';
import { ApiError, createReplyError } from '@/api/errors';
import { DownloadError } from '@/device/download';
import type { LocalFile } from '@/device/local-file';
import type { Services } from '@/device/services';
import { parseJson } from '@/lib/json';

export interface FileRequest {
  path: string;
  params?: object;
  /** Makes the request a POST. */
  body?: object;
  fileName: string;
  mimeType: string;
}

/** Streams a response to disk, which axios cannot do on a phone. Rejects with `ApiError`. */
export async function downloadApiFile(
  { api, documents }: Pick<Services, 'api' | 'documents'>,
  token: string,
  { path, params, body, fileName, mimeType }: FileRequest,
): Promise<LocalFile> {
  try {
    return await documents.downloadFile({
      url: axios.getUri({ baseURL: api.baseUrl, url: path, params }),
      method: body ? 'POST' : 'GET',
      headers: { ...createAuthHeaders(token), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      fileName,
      mimeType,
    });
  } catch (error) {
    if (!(error instanceof DownloadError)) throw new ApiError('network_error');
    throw createReplyError(error.status, parseJson(error.body, z.unknown()));
  }
}
