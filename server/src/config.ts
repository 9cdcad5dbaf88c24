import { resolve } from 'node:path';
import { z } from 'zod';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const DATABASE_URL_MESSAGE = 'Expected an address such as postgres://user:password@host/database';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PHOTO_DIR: z.string().default('.data/photos'),
  PHOTO_QUOTA_MB: z.coerce.number().positive().default(5120),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>) {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const { data } = result;
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    photoDirectory: resolve(data.PHOTO_DIR),
    photoQuotaBytes: data.PHOTO_QUOTA_MB * BYTES_PER_MEGABYTE,
    trustedProxyCount: data.TRUST_PROXY_HOPS,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    logLevel: data.LOG_LEVEL,
  };
}

export type ServerConfig = ReturnType<typeof parseConfig>;
