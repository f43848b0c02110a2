import type { PhotoStorage } from '@/services/device/types';

const CACHE_NAME = 'photos';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function findPhotoBlob(photoId: string): Promise<Blob | null> {
  const response = await caches.match(`/${photoId}`, { cacheName: CACHE_NAME });
  return response ? response.blob() : null;
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const browserPhotoStorage: PhotoStorage = {
  findUploadFile: findPhotoBlob,
  async savePhoto(photoId, sourceUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${photoId}`, new Response(await fetchBlob(sourceUri)));
  },
  async findPhotoUri(photoId) {
    const blob = await findPhotoBlob(photoId);
    return blob && URL.createObjectURL(blob);
  },
  async listPhotoIds() {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  },
  async deletePhoto(photoId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${photoId}`);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
