import { existsSync } from 'node:fs';
import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'Expected an origin with no path')
  .transform((url) => new URL(url).origin);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
});

export const appConfigSchema = databaseConfigSchema
  .extend({
    PUBLIC_URL: originSchema,
    AUTH_SECRET: z.string('Expected at least 32 random characters').min(32),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUST_PROXY_HOPS: z.coerce.number().int().nonnegative().default(0),
    CORS_ORIGINS: createListSchema(originSchema),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Expected <team ID>.<bundle identifier>')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
      z
        .string()
        .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'Expected 32 colon-separated uppercase hex bytes'),
    ),
  })
  .refine((config) => !config.ANDROID_PACKAGE_NAME || config.ANDROID_CERT_FINGERPRINTS.length > 0, {
    path: ['ANDROID_CERT_FINGERPRINTS'],
    error: 'Required when ANDROID_PACKAGE_NAME is set',
  });

export const productionConfigSchema = appConfigSchema.safeExtend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Expected a sender such as Floorsum <no-reply@example.com>').includes('@'),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Validates environment variables. A variable with an empty value counts as unset. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv) {
  return schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
}

/** Returns the valid configuration, or lists the invalid variables and exits with status 1. */
export function parseConfigOrExit<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = parseConfig(schema, environment);
  if (result.success) return result.data;

  process.stderr.write(`Invalid configuration:\n${z.prettifyError(result.error)}\n`);
  process.exit(1);
}

/** Returns the process environment, with unset variables filled from `.env` if that file exists. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
