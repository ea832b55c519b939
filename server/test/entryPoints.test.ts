import { spawnSync } from 'node:child_process';
import supertest from 'supertest';
import { describe, expect, vi } from 'vitest';
import { dropTemporaryDatabase } from '../dev/database.js';
import { spawnServer } from '../dev/serverProcess.js';
import { test } from './support/fixtures.js';
import { OWNER_EMAIL } from './support/testServer.js';

function runScript(scriptPath: string, environment: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath], {
    env: environment,
    encoding: 'utf8',
  });
}

describe('src/main.ts', () => {
  test('exits with status 1 and names an invalid variable', () => {
    const { status, stderr } = runScript('src/main.ts', { AUTH_SECRET: 'short' });
    expect(status).toBe(1);
    expect(stderr).toContain('AUTH_SECRET');
  });

  test('finishes a request in progress before it exits on SIGTERM', async ({
    databaseUrl,
    smtp,
  }) => {
    const environment = { DATABASE_URL: databaseUrl, SMTP_URL: smtp.url };
    const server = await spawnServer(['--import', 'tsx', 'src/main.ts'], environment);
    const api = supertest(server.url);
    let exitCode: Promise<number | null> | undefined;
    smtp.acceptMessage.mockImplementation(async () => {
      exitCode = server.stop();
      await vi.waitFor(() => expect(api.get('/health')).rejects.toThrow(), { timeout: 30_000 });
    });

    await api.post('/auth/request-code').send({ email: OWNER_EMAIL }).expect(204);
    expect(await exitCode).toBe(0);
  });
});

describe('dev/main.ts', () => {
  test('prints the CREATE ROLE command and no stack trace when the role is refused', ({
    databaseUrl,
  }) => {
    const url = new URL(databaseUrl);
    url.username = 'floorsum_missing_role';
    const { status, stderr } = runScript('dev/main.ts', { DATABASE_URL: url.href });
    expect(status).toBe(1);
    expect(stderr).toContain("CREATE ROLE floorsum LOGIN CREATEDB PASSWORD 'floorsum'");
    expect(stderr).not.toMatch(/^\s+at /m);
  });
});

describe('database:drop', () => {
  test('refuses a database name without the temporary prefix', async ({ databaseUrl }) => {
    const otherUrl = databaseUrl.replace('floorsum_tmp_', 'floorsum_other_');
    await expect(dropTemporaryDatabase(otherUrl)).rejects.toThrow('must start with floorsum_tmp_');
  });
});
