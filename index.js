// The entry point of release builds. Debug builds load dev/index.ts.
import { registerApp } from './src/services/native/registerApp';
import { createReleaseServices } from './src/services/native/releaseServices';

registerApp(createReleaseServices());
