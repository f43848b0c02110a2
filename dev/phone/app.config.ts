// Expo transpiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';
import { createAppConfig } from '../../mobile/config/createAppConfig';

// A separate application id keeps this build from replacing a release build and its pending records.
export default createAppConfig({
  name: 'Topstitch Dev',
  applicationId: 'com.topstitch.app.dev',
  imageDirectory: '../../mobile/assets/images',
});
