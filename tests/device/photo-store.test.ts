import { File, Paths } from 'expo-file-system';

import { photoStore } from '@/device/photo-store';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

let userId: string;
let draft: File;

beforeEach(() => {
  userId = crypto.randomUUID();
  draft = new File(Paths.cache, 'draft.jpg');
  draft.create({ overwrite: true });
  draft.write('jpeg bytes');
});

it('saves a photo in the document directory under a relative name', async () => {
  const name = await photoStore.savePhoto(userId, draft.uri);

  const uri = photoStore.getPhotoUri(userId, name);
  expect(uri).toBe(`${Paths.document.uri}photos/${userId}/${name}`);
  expect(await new File(uri).text()).toBe('jpeg bytes');
});

it('saves the same draft again after its first copy is deleted', async () => {
  await photoStore.deletePhoto(userId, await photoStore.savePhoto(userId, draft.uri));

  const name = await photoStore.savePhoto(userId, draft.uri);

  expect(await photoStore.listPhotos(userId)).toEqual([name]);
});

it('keeps a saved photo when the system purges the draft', async () => {
  const name = await photoStore.savePhoto(userId, draft.uri);

  draft.delete();

  expect(await photoStore.hasPhoto(userId, name)).toBe(true);
});

it('rejects a draft that no longer exists', async () => {
  draft.delete();

  await expect(photoStore.savePhoto(userId, draft.uri)).rejects.toThrow();
});

it("hides one user's photos from another", async () => {
  const name = await photoStore.savePhoto(userId, draft.uri);

  expect(await photoStore.listPhotos('other-user')).toEqual([]);
  expect(await photoStore.hasPhoto('other-user', name)).toBe(false);
});

it('ignores the deletion of a photo that does not exist', async () => {
  await expect(photoStore.deletePhoto(userId, 'unknown.jpg')).resolves.toBeUndefined();
});
