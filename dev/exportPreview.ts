import { execSync } from 'node:child_process';

import { EXPORT_ENVIRONMENT } from './expoEnvironment';

// NativeWind's Metro plugin evaluates the phone's app.config.ts, so this export needs API_URL too.
execSync('expo export dev/preview --platform web', {
  env: EXPORT_ENVIRONMENT,
  stdio: ['ignore', 'ignore', 'inherit'],
});
