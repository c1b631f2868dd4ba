import path from 'node:path';
import { z } from 'zod';

/** A comma-separated environment variable. */
export const listSchema = z
  .string()
  .default('')
  .transform(value =>
    value
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  );

/** Parses `environment` with `schema`, treating an empty variable as unset. The error names every invalid variable. */
export function parseEnvironment(schema, environment) {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('required, for example postgres://user:password@host/sightglass')
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  MEDIA_DIRECTORY: z.string('required: the directory for photos and manuals'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: listSchema,
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export function readConfig(environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    mediaDirectory: path.resolve(values.MEDIA_DIRECTORY),
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}
