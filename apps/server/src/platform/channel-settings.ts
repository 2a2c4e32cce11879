import { createPrivateKey } from 'node:crypto';
import { DEFAULT_SCHEME } from '@rollbook/contract/links';
import { z } from 'zod';

const APP_ID = 'org.rollbook.app';
const ORIGIN_RULE = 'must be an address that starts with https://';
const RATE_RULE = 'must be a whole number above 0';

const Origin = z
  .url({ error: ORIGIN_RULE, abort: true })
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/, ORIGIN_RULE)
  .transform((url) => url.replace(/\/$/, ''));

const listOf = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.trim().split(/[\s,]+/))
    .pipe(z.array(item))
    .default([]);

const readBy = <Value>(read: (text: string) => Value, rule: string) =>
  z.string().transform((text, ctx) => {
    try {
      return read(text);
    } catch {
      ctx.addIssue(rule);
      return undefined;
    }
  });

const toPem = (key: string) =>
  createPrivateKey(key.replaceAll('\\n', '\n')).export({ type: 'pkcs8', format: 'pem' }).toString();

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(toPem),
  token_uri: Origin,
});

/** The settings of push, app links, messaging and the pace of mail. */
export const CHANNEL_SETTINGS = {
  MAIL_PER_MINUTE: z.coerce.number(RATE_RULE).int(RATE_RULE).positive(RATE_RULE).optional(),
  APP_SCHEME: z
    .string()
    .regex(/^(?!https?$)[a-z][a-z\d.-]+$/, "must be the app's scheme in lower case, without ://")
    .default(DEFAULT_SCHEME),
  APNS_KEY: readBy(toPem, 'must be the text of the .p8 file').optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().default(APP_ID),
  APNS_URL: Origin.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT: readBy(
    (text) => ServiceAccount.parse(JSON.parse(text)),
    "must be the text of the service account's JSON file",
  ).optional(),
  FCM_URL: Origin.default('https://fcm.googleapis.com'),
  ANDROID_PACKAGE: z.string().default(APP_ID),
  ANDROID_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint, with its colons'),
  ),
  WEB_PUSH_ORIGINS: listOf(Origin),
  TWILIO_URL: Origin.default('https://api.twilio.com'),
  WHATSAPP_URL: Origin.default('https://graph.facebook.com/v24.0'),
};
