import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from './types';

const PHOTO_EXTENSION = '.jpg';

/** Paths derive from the photo id on each call, because the iOS container moves on update. */
export function createDevicePhotoStorage(): PhotoStorage {
  const directory = new Directory(Paths.document, 'photos');
  const getPhotoFile = (photoId: string): File => new File(directory, photoId + PHOTO_EXTENSION);

  return {
    async savePhoto(photoId, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(getPhotoFile(photoId));
    },
    async findPhotoUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },
    async findUploadFile(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
    },
    async listPhotoIds() {
      if (!directory.exists) return [];
      return directory.list().map((file) => file.name.replace(PHOTO_EXTENSION, ''));
    },
    async deletePhoto(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
    },
    async getFreeBytes() {
      return Paths.availableDiskSpace;
    },
  };
}
