import { z } from 'zod';

const SETTING = /^OIDC_([A-Z\d]+)_(ISSUER|CLIENT_ID|CLIENT_SECRET|LABEL|TENANTS)$/;
const ENCRYPTED_OR_LOCAL = /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;
const SHARED_BY_TENANTS = /^https:\/\/login\.microsoftonline\.com\/(common|organizations)\b/i;
const ISSUER_RULE = 'must be an address such as https://accounts.example.org';

const Provider = z
  .object({
    ISSUER: z.url({ error: ISSUER_RULE, abort: true }).regex(ENCRYPTED_OR_LOCAL, ISSUER_RULE),
    CLIENT_ID: z.string('is required'),
    CLIENT_SECRET: z.string('is required'),
    LABEL: z.string().optional(),
    TENANTS: z.string().optional(),
  })
  .refine(({ ISSUER, TENANTS }) => TENANTS ?? !SHARED_BY_TENANTS.test(ISSUER), {
    path: ['TENANTS'],
    error: 'is required with an issuer that all Microsoft tenants share',
  });

export interface IdentityProvider {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** The values of the `tid` claim that are let in. */
  tenants: string[] | undefined;
}

/** The providers that the `OIDC_<NAME>_*` settings name. */
export const IdentityProviders = z.record(z.string(), z.unknown()).transform((environment, ctx) => {
  const object = (setting: string, message: string) =>
    ctx.addIssue({ code: 'custom', path: [setting], message });

  const byName: Record<string, Record<string, unknown>> = {};
  for (const setting of Object.keys(environment).sort()) {
    const [, name, part] = SETTING.exec(setting) ?? [];
    if (name && part) (byName[name] ??= {})[part] = environment[setting];
    else if (setting.startsWith('OIDC_'))
      object(setting, 'must be OIDC_<NAME>_ISSUER, _CLIENT_ID, _CLIENT_SECRET, _LABEL or _TENANTS');
  }

  return Object.entries(byName).flatMap(([name, parts]): IdentityProvider | [] => {
    const { data, error } = Provider.safeParse(parts);
    for (const { path, message } of error?.issues ?? []) object(`OIDC_${name}_${path.join()}`, message);
    if (!data) return [];
    return {
      id: name.toLowerCase(),
      name: data.LABEL ?? name.charAt(0) + name.slice(1).toLowerCase(),
      issuer: data.ISSUER,
      clientId: data.CLIENT_ID,
      clientSecret: data.CLIENT_SECRET,
      tenants: data.TENANTS?.toLowerCase().split(/[\s,]+/),
    };
  });
});
