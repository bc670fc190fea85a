import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { createAuthHeaders } from '@/api/client';
import type { UploadPhotoResponse } from '@/api/generated';
import type { Services } from '@/device/services';

export type MediaSize = 'full' | 'thumbnail';

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

const UPLOAD_TIMEOUT_MS = 60_000;

// A captive portal's JSON must not count as an upload.
const uploadResponseSchema: z.ZodType<UploadPhotoResponse> = z.object({ key: z.string() });

export function createMediaApi(http: AxiosInstance, appendFile: Services['appendFile']) {
  return {
    uploadPhoto: async (uri: string, clientId: string) => {
      const form = new FormData();
      form.append('client_id', clientId);
      await appendFile(form, 'file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
      const { data } = await http.postForm<unknown>('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
      return uploadResponseSchema.parse(data);
    },
  };
}

export function createMediaSource(
  baseUrl: string,
  token: string,
  key: string,
  size: MediaSize,
): MediaSource {
  return { uri: `${baseUrl}/media/${key}?size=${size}`, headers: createAuthHeaders(token) };
}
