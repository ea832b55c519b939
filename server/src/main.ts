import { loadEnvironment, parseConfigOrExit, productionConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { runServer } from './server.js';

const config = parseConfigOrExit(productionConfigSchema, loadEnvironment());
const logger = createLogger(config.LOG_LEVEL);
const mailer = createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM });

try {
  await runServer({ config, logger, mailer });
} catch (error) {
  logger.fatal({ err: error }, 'Server failed to start');
  process.exit(1);
}
