import { MOBILE_DIRECTORY, runExpo } from './expo';

// Writes mobile/.expo/types/router.d.ts, which makes tsc check every href.
await runExpo(MOBILE_DIRECTORY, ['customize', 'tsconfig.json']);
