import { appConfigSchema, parseConfigOrExit } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import type { Mailer } from '../src/mail/mailer.js';
import { runServer } from '../src/server.js';
import { createDatabaseIfMissing, DATABASE_URL, migrateDatabase } from './database.js';
import { exitWithDatabaseHelp, exitWithError } from './exitWithError.js';

const { PORT = '4000' } = process.env;

const config = parseConfigOrExit(appConfigSchema, {
  DATABASE_URL,
  PORT,
  PUBLIC_URL: `http://localhost:${PORT}`,
  AUTH_SECRET: 'development-secret-not-for-production',
  LOG_LEVEL: 'warn',
  ...process.env,
});

const consoleMailer: Mailer = {
  sendSignInCode({ email, code }) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};

await createDatabaseIfMissing(DATABASE_URL).catch(exitWithDatabaseHelp);
await migrateDatabase(DATABASE_URL).catch(exitWithError);

const logger = createLogger(config.LOG_LEVEL);
await runServer({ config, logger, mailer: consoleMailer }).catch(exitWithError);
console.log(`Floorsum server: ${config.PUBLIC_URL} (sign-in codes are printed here)`);
