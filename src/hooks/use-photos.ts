import { useMediaSource } from '@/hooks/use-media-source';
import type { PendingFields } from '@/lib/pending-rows';

/** The image sources of an event's or ticket's photos, which are local while it is pending. */
export function usePhotos(row: { photo_keys: readonly string[] } & PendingFields) {
  const getMediaSource = useMediaSource();
  if (row.local_photo_uris) return row.local_photo_uris.map((uri) => ({ source: { uri } }));
  return row.photo_keys.map((key) => ({
    source: getMediaSource(key),
    thumbnailSource: getMediaSource(key, 'thumbnail'),
  }));
}
