import { Image } from 'expo-image';

/** expo-image caches by URI, whichever user's token fetched the image. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
