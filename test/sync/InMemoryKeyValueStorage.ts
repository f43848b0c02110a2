import type { KeyValueStorage } from '@/services/device/types';

export class InMemoryKeyValueStorage implements KeyValueStorage {
  /** While true, every write rejects. */
  isFull = false;
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`no space to write ${key}`);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}
