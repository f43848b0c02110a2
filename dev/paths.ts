import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.dirname(import.meta.dirname);
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
