// Expo transpiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';
import { createAppConfig } from './config/createAppConfig';
import { parseServerUrl } from './config/serverUrl';
import { withoutDevClient } from './config/withoutDevClient';

export default withoutDevClient(
  createAppConfig({
    name: 'Topstitch',
    applicationId: 'com.topstitch.app',
    imageDirectory: './assets/images',
    extra: { serverUrl: parseServerUrl(process.env.TOPSTITCH_SERVER_URL) },
  }),
);
