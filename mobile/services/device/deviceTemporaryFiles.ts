import { File } from 'expo-file-system';
import type { TemporaryFiles } from './devicePhotoCamera';

export const deviceTemporaryFiles: TemporaryFiles = {
  getFileBytes: async (uri) => new File(uri).size,
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
