// Exports the iOS and Android Hermes bundles, and checks their API URL, contents and size.
import { execSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_ENVIRONMENT } from './expoEnvironment';

const MAX_BYTECODE_BYTES = 6_500_000;
const ENTRY_SOURCE = '/src/AppRoot.tsx';
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|benchmarks)\/|^\/src\/.*(\.test\.|\/testing\/)|\/react-native-web\//;

function checkBundle(platform: string) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} contains no Hermes bytecode`);
  const bundlePath = path.join(directory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, measured ${size}`,
    );
  }
}

function checkApiUrlIsRequired() {
  const { status, stderr } = spawnSync('expo export --platform ios', {
    env: { ...EXPORT_ENVIRONMENT, API_URL: 'http://floorsum.example' },
    shell: true,
    encoding: 'utf8',
  });
  if (status === 0 || !stderr.includes('requires API_URL')) {
    throw new Error(
      `An export with an http API_URL must fail and name it, received exit code ${String(status)}`,
    );
  }
}

checkApiUrlIsRequired();
execSync('expo export --platform ios --platform android --source-maps', {
  env: EXPORT_ENVIRONMENT,
  stdio: ['ignore', 'ignore', 'inherit'],
});
checkBundle('ios');
checkBundle('android');
