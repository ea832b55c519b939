// Starts the server, the browser preview and Metro for the phone. Ctrl+C stops all three.
import { spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { METRO_PORT, PREVIEW_PORT, SERVER_PORT } from './ports';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

const apiUrl = process.env.API_URL ?? `http://${findLanAddress()}:${SERVER_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function startNode(nodeArguments: string[], options: SpawnOptions) {
  const child = spawn(process.execPath, nodeArguments, options);
  process.once('exit', () => child.kill());
  return child;
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

console.log(`Browser preview  ${previewUrl}`);
console.log(`Metro (phone)    http://${findLanAddress()}:${METRO_PORT}`);
console.log(`Server           ${apiUrl}\n`);

if (existsSync('server/node_modules')) {
  startNode(['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: {
      ...process.env,
      PORT: String(SERVER_PORT),
      PUBLIC_URL: apiUrl,
      CORS_ORIGINS: previewUrl,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  }).once('exit', (exitCode) => {
    if (exitCode) console.error('The server stopped. The app keeps running, without sharing.');
  });
} else {
  console.error('The server is not installed, so sharing is off. Run: npm ci --prefix server\n');
}

startNode([EXPO_CLI_PATH, 'start', 'dev/preview', '--web', '--port', String(PREVIEW_PORT)], {
  env: { ...EXPO_ENVIRONMENT, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

// Metro gets the terminal, which Expo needs for its QR code. It then also receives Ctrl+C.
startNode([EXPO_CLI_PATH, 'start', '--port', String(METRO_PORT)], {
  env: { ...EXPO_ENVIRONMENT, API_URL: apiUrl },
  stdio: 'inherit',
}).once('exit', (exitCode) => process.exit(exitCode));
