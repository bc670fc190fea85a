import { createMediaSource, type MediaSize, type MediaSource } from '@/api/media';
import { useSessionSelector } from '@/context/data-provider';
import { useServices } from '@/context/services';

/** Returns a function that gives the expo-image `source` of a media key. */
export function useMediaSource(): (key: string, size?: MediaSize) => MediaSource {
  const { baseUrl } = useServices().api;
  const token = useSessionSelector((session) => session.token);
  return (key, size = 'full') => createMediaSource(baseUrl, token, key, size);
}
