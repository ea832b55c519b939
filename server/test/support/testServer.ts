import supertest from 'supertest';
import { runQuery } from '../../dev/database.js';
import { sessionTokenSchema } from '../../src/auth/auth.schemas.js';
import { appConfigSchema } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { startServer } from '../../src/server.js';
import { EXAMPLE_PAYLOAD } from '../../src/shares/examplePayload.js';
import { shareLinkSchema } from '../../src/shares/share.schemas.js';
import type { SmtpListener } from './smtpListener.js';

export const OWNER_EMAIL = 'owner@example.com';

export type ApiClient = supertest.Agent;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startTestServer(
  databaseUrl: string,
  smtp: SmtpListener,
  environment: NodeJS.ProcessEnv,
) {
  const logLines: string[] = [];
  const { port, close } = await startServer({
    config: appConfigSchema.parse({
      DATABASE_URL: databaseUrl,
      PORT: '0',
      PUBLIC_URL: 'https://floorsum.example',
      AUTH_SECRET: 'test-secret-of-at-least-32-characters',
      ...environment,
    }),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: createSmtpMailer({ url: smtp.url, from: 'Floorsum <no-reply@floorsum.example>' }),
  });
  const url = `http://127.0.0.1:${port}`;
  const api = supertest.agent(url);

  function requestCode(email = OWNER_EMAIL) {
    return api.post('/auth/request-code').send({ email });
  }

  /** Requests a code and reads it from the delivered email. */
  async function receiveCode(email = OWNER_EMAIL): Promise<string> {
    await requestCode(email).expect(204);
    const code = smtp.messages.at(-1)?.text?.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was delivered to ${email}`);
    return code;
  }

  function verifyCode(code: string, email = OWNER_EMAIL) {
    return api.post('/auth/verify').send({ email, code });
  }

  async function createToken(email = OWNER_EMAIL): Promise<string> {
    const response = await verifyCode(await receiveCode(email), email).expect(200);
    return sessionTokenSchema.parse(response.body).token;
  }

  async function signIn(email = OWNER_EMAIL): Promise<ApiClient> {
    return supertest.agent(url).auth(await createToken(email), { type: 'bearer' });
  }

  function runSql(sql: string) {
    return runQuery(databaseUrl, sql);
  }

  return {
    api,
    logLines,
    requestCode,
    receiveCode,
    verifyCode,
    createToken,
    signIn,
    runSql,
    close,
  };
}

/** Returns the id of a new share. */
export async function createShare(
  client: ApiClient,
  payload: object = EXAMPLE_PAYLOAD,
): Promise<string> {
  const response = await client.post('/shares').send({ payload }).expect(201);
  return shareLinkSchema.parse(response.body).shareId;
}

export function runConcurrently<Result>(
  count: number,
  runTask: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}
