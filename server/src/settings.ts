import { z } from 'zod';
import { OperatorError } from './command';
import { DEFAULT_PWA_DIRECTORY } from './paths';

const DATABASE_URL_HINT = 'must be a PostgreSQL URL such as postgres://user:password@host/database';

const countSchema = z.coerce.number().int().nonnegative();

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string({ message: DATABASE_URL_HINT })
    .refine((url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url), DATABASE_URL_HINT),
});

const settingsSchema = databaseSettingsSchema.extend({
  PORT: countSchema.max(65_535).default(4000),
  FEED_SECRET: z
    .string()
    .base64('must be Base64, such as the output of "openssl rand -base64 32"')
    .transform((secret) => Buffer.from(secret, 'base64'))
    .optional(),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  REQUESTS_PER_MINUTE: countSchema.positive().default(12_000),
  MISSED_LOOKUPS_PER_HOUR: countSchema.positive().default(600),
  MAX_STREAMS: countSchema.default(10_000),
  MAX_STREAMS_PER_CLIENT: countSchema.default(500),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PWA_DIRECTORY: z.string().default(DEFAULT_PWA_DIRECTORY),
});
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  environment: Environment,
): Output {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
  throw new OperatorError(messages.join('\n'));
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
