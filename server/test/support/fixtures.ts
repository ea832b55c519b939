import { test as baseTest } from 'vitest';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/database.js';
import { startSmtpListener, type SmtpListener } from './smtpListener.js';
import { createShare, startTestServer, type ApiClient, type TestServer } from './testServer.js';

interface Fixtures {
  databaseUrl: string;
  smtp: SmtpListener;
  /** Starts a server instance on the test's database, with additional environment variables. */
  startInstance: (environment?: NodeJS.ProcessEnv) => Promise<TestServer>;
  server: TestServer;
  /** A client with no session. */
  api: ApiClient;
  /** A client signed in as OWNER_EMAIL. */
  owner: ApiClient;
  /** The owner's share of EXAMPLE_PAYLOAD. */
  shareId: string;
}

export const test = baseTest.extend<Fixtures>({
  databaseUrl: async ({}, provide) => {
    const databaseUrl = await createTemporaryDatabase();
    await provide(databaseUrl);
    await dropTemporaryDatabase(databaseUrl);
  },
  smtp: async ({}, provide) => {
    const smtp = await startSmtpListener();
    await provide(smtp);
    await smtp.close();
  },
  startInstance: async ({ databaseUrl, smtp }, provide) => {
    const instances: TestServer[] = [];
    await provide(async (environment = {}) => {
      const instance = await startTestServer(databaseUrl, smtp, environment);
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.close()));
  },
  server: async ({ startInstance }, provide) => provide(await startInstance()),
  api: ({ server }, provide) => provide(server.api),
  owner: async ({ server }, provide) => provide(await server.signIn()),
  shareId: async ({ owner }, provide) => provide(await createShare(owner)),
});
