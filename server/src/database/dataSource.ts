import type { Logger } from 'pino';
import { DataSource } from 'typeorm';
import { Account } from '../auth/account.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInCode } from '../auth/signInCode.entity.js';
import { RateLimit } from '../http/rateLimit.entity.js';
import { SharedSnapshot } from '../shares/sharedSnapshot.entity.js';
import { CreateTables1799452397825 } from './migrations/1799452397825-CreateTables.js';

const CONNECT_TIMEOUT_MS = 5000;

export function createDataSource(url: string, logger?: Logger): DataSource {
  return new DataSource({
    type: 'postgres',
    url,
    applicationName: 'floorsum-server',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    entities: [Account, Session, SignInCode, SharedSnapshot, RateLimit],
    migrations: [CreateTables1799452397825],
    synchronize: false,
    // Selects gen_random_uuid(), which needs no extension since PostgreSQL 13.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    poolErrorHandler: (error: unknown) =>
      logger?.warn({ err: error }, 'Idle database connection failed'),
  });
}
