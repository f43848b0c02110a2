import { existsSync } from 'node:fs';
import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/createPool';

export const DEFAULT_PHOTO_DIRECTORY = './data/photos';
const MAX_PORT = 65_535;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'] as const;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required, for example postgres://user:password@host:5432/database')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce
      .number('must be a positive integer')
      .int()
      .positive()
      .default(DEFAULT_POOL_SIZE),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce
      .number(`must be an integer between 0 and ${MAX_PORT}`)
      .int()
      .min(0)
      .max(MAX_PORT)
      .default(3000),
    PHOTO_DIRECTORY: z.string().default(DEFAULT_PHOTO_DIRECTORY),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) =>
          list.split(',').every((item) => proxyAddressSchema.safeParse(item.trim()).success),
        'must be a comma-separated list of IP addresses, CIDR ranges or "loopback"',
      )
      .optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .refine(
    (variables) => Boolean(variables.TLS_CERTIFICATE_FILE) === Boolean(variables.TLS_KEY_FILE),
    {
      path: ['TLS_CERTIFICATE_FILE'],
      error: 'and TLS_KEY_FILE must be set together',
    },
  );
export type ServerConfig = z.infer<typeof environmentSchema>;

/** Loads the working directory's `.env`, if any. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** An empty variable counts as unset. The error lists every problem, but no value. */
export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: config, error } = environmentSchema.safeParse(variables);
  if (config) return config;

  const problems = error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['Invalid configuration in the environment or .env:', ...problems].join('\n'));
}
