import { compressPhoto } from '@/device/photo-compression';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/compressed.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

it.each([
  { width: 4032, height: 3024, expectedSize: { width: 1600 } },
  { width: 3024, height: 4032, expectedSize: { height: 1600 } },
])('scales the long side of $width x $height to 1600', async ({ width, height, expectedSize }) => {
  Object.assign(mockImage, { width, height });

  await compressPhoto('file:///cache/original.jpg');

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not upscale a small photo', async () => {
  Object.assign(mockImage, { width: 640, height: 480 });

  await compressPhoto('file:///cache/original.jpg');

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('returns a JPEG of 80% quality', async () => {
  const uri = await compressPhoto('file:///cache/original.jpg');

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(uri).toBe('file:///cache/compressed.jpg');
});
