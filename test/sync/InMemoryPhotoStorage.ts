import type { PhotoStorage, UploadFile } from '@/services/device/types';

export class InMemoryPhotoStorage implements PhotoStorage {
  freeBytes = 10 * 1024 ** 3;
  /** While true, `savePhoto` rejects. */
  isFull = false;
  readonly urisByPhotoId = new Map<string, string>();

  /** Every photo uploads as `content`, if given, so that a real server can decode it. */
  constructor(private readonly content?: Blob) {}

  async savePhoto(photoId: string, sourceUri: string): Promise<void> {
    if (this.isFull) throw new Error(`no space to save photo ${photoId}`);
    this.urisByPhotoId.set(photoId, sourceUri);
  }

  async findPhotoUri(photoId: string): Promise<string | null> {
    return this.urisByPhotoId.get(photoId) ?? null;
  }

  async findUploadFile(photoId: string): Promise<UploadFile | null> {
    const uri = this.urisByPhotoId.get(photoId);
    if (uri === undefined) return null;
    return this.content ?? { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
  }

  async listPhotoIds(): Promise<string[]> {
    return [...this.urisByPhotoId.keys()];
  }

  async deletePhoto(photoId: string): Promise<void> {
    this.urisByPhotoId.delete(photoId);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
