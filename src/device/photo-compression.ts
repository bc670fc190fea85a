import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG of at most 1600 px to the cache directory and returns its URI. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Rendering applies the EXIF orientation, which the size that the camera reports may not.
  const upright = await context.renderAsync();
  if (Math.max(upright.width, upright.height) > MAX_SIDE_PIXELS) {
    const isLandscape = upright.width > upright.height;
    context.resize(isLandscape ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A 12-megapixel bitmap holds 48 MB until it is released or garbage-collected.
  context.release();
  upright.release();
  resized.release();
  return uri;
}
