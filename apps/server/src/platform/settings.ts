import { resolve } from 'node:path';
import { z } from 'zod';
import { BACKUP_SETTINGS, checkOffSite } from './backup-settings';
import { CHANNEL_SETTINGS } from './channel-settings';
import { IdentityProviders, type IdentityProvider } from './identity-providers';
import { Refusal } from './refusal';
import { bucketIn, STORAGE_SETTINGS } from './storage-settings';

const PORT_RULE = 'must be a number from 0 to 65535';
const Port = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE);

const Environment = z
  .object({
    PORT: Port.default(3000),
    HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: Port.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an address such as https://members.example.org',
        abort: true,
      })
      .refine((url) => new URL(url).pathname === '/', 'must have no path')
      .transform((url) => new URL(url).origin)
      .optional(),
    ROLLBOOK_DATA: z
      .string()
      .default('data')
      .transform((folder) => resolve(folder)),
    ROLLBOOK_SECRET: z.string().min(32, 'must be at least 32 characters long').optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
    ...BACKUP_SETTINGS,
    ...CHANNEL_SETTINGS,
    ...STORAGE_SETTINGS,
    TRUST_PROXY: z
      .union(
        [z.stringbool(), z.string().regex(/^[\da-f]*[.:][\da-f.:/, ]+$/i)],
        "must be true, false, or the proxies' addresses",
      )
      .default(false),
    LOG_LEVEL: z
      .enum(
        ['silent', 'error', 'warn', 'info', 'debug', 'trace'],
        'must be silent, error, warn, info, debug or trace',
      )
      .default('info'),
  })
  .refine((env) => !env.DATABASE_URL || env.ROLLBOOK_SECRET, {
    path: ['ROLLBOOK_SECRET'],
    error: 'is required with DATABASE_URL',
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  })
  .refine((env) => env.METRICS_PORT !== env.PORT, { path: ['METRICS_PORT'], error: 'must differ from PORT' })
  .refine((env) => !env.S3_BUCKET || bucketIn(env), {
    path: ['S3_BUCKET'],
    error: 'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .refine((env) => !env.APNS_KEY || (env.APNS_KEY_ID && env.APNS_TEAM_ID), {
    path: ['APNS_KEY'],
    error: 'needs APNS_KEY_ID and APNS_TEAM_ID',
  })
  .superRefine(checkOffSite)
  .transform((env) => ({ ...env, PUBLIC_URL: env.PUBLIC_URL ?? `http://localhost:${env.PORT}` }));

export type Settings = z.output<typeof Environment> & { identityProviders: IdentityProvider[] };

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const named = Environment.safeParse(given);
  const providers = IdentityProviders.safeParse(given);
  if (named.success && providers.success) return { ...named.data, identityProviders: providers.data };
  const issues = [named, providers].flatMap(({ error }) => error?.issues ?? []);
  throw new Refusal(
    'invalid',
    issues.map(({ path, message }) => `The setting ${path.join('.')} ${message}.`).join('\n'),
  );
}
