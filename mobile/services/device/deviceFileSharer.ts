import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './types';

export const deviceFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache: the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
