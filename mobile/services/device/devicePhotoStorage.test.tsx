import { storedFiles } from '@test/app/fakeFileSystem';
import { createDevicePhotoStorage } from './devicePhotoStorage';

jest.mock('expo-file-system', () => jest.requireActual('@test/app/fakeFileSystem'));

const CAPTURE_URI = 'file:///cache/capture.jpg';
const PHOTO_URI = 'file:///documents/photos/first.jpg';

async function createStorageWithPhoto() {
  const photoStorage = createDevicePhotoStorage();
  storedFiles.set(CAPTURE_URI, new Uint8Array(8));
  await photoStorage.savePhoto('first', CAPTURE_URI);
  return photoStorage;
}

beforeEach(() => storedFiles.clear());

it('moves a photo from the cache to the document directory', async () => {
  await createStorageWithPhoto();

  expect([...storedFiles.keys()]).toEqual([PHOTO_URI]);
});

it('lists the ids of the saved photos', async () => {
  const photoStorage = await createStorageWithPhoto();

  expect(await photoStorage.listPhotoIds()).toEqual(['first']);
});

it('lists no photos before the directory exists', async () => {
  expect(await createDevicePhotoStorage().listPhotoIds()).toEqual([]);
});

it('returns an upload file with the name and the type that a multipart body needs', async () => {
  const photoStorage = await createStorageWithPhoto();

  expect(await photoStorage.findUploadFile('first')).toEqual({
    uri: PHOTO_URI,
    name: 'first.jpg',
    type: 'image/jpeg',
  });
});

it('finds no upload file for a deleted photo', async () => {
  const photoStorage = await createStorageWithPhoto();

  await photoStorage.deletePhoto('first');

  expect(await photoStorage.findUploadFile('first')).toBeNull();
});

it('ignores the deletion of a missing photo', async () => {
  await expect(createDevicePhotoStorage().deletePhoto('missing')).resolves.toBeUndefined();
});
