import { execSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

execSync('expo export dev/preview --platform web', { env: EXPO_ENVIRONMENT, stdio: 'inherit' });
