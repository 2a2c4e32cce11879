import { IANAZone } from 'luxon';
import { z } from 'zod';
import { Picture } from './files';
import { LIMITS } from './limits';
import { operations } from './operation';
import { Id, line, PageInput, pageOf, prose, Search } from './schemas';
import { Section } from './sections';

export const DEFAULT_BRAND_COLOR = '#1f4e79';

export const Slug = z
  .string()
  .trim()
  .toLowerCase()
  .min(2)
  .max(40)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters, digits and single hyphens.');

export const CommunitySettings = z.object({
  name: line(120),
  about: prose(1000),
  brandColor: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, 'Enter a colour such as #1f4e79.'),
  timeZone: z
    .string()
    .max(64)
    .refine((zone) => IANAZone.isValidZone(zone), 'Choose a time zone such as Europe/London.'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Choose a currency such as USD.'),
  listed: z.boolean().describe('Whether "Join a community" finds it.'),
  sectionsOff: z.array(Section).max(50),
  staffFileMegabytes: z
    .int()
    .min(LIMITS.staffFileMegabytes.least)
    .max(LIMITS.staffFileMegabytes.most)
    .describe('The largest file that staff may publish.'),
  sellsDigitalInApps: z.boolean().describe('Whether the phone apps sell courses and online events.'),
});
export type CommunitySettings = z.infer<typeof CommunitySettings>;

export const Community = z.object({
  id: Id,
  slug: z.string(),
  name: z.string(),
  about: z.string(),
  logo: Picture.nullable(),
  brandColor: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  listed: z.boolean(),
  sectionsOff: z.array(Section),
  staffFileMegabytes: z.number(),
  sellsDigitalInApps: z.boolean(),
});
export type Community = z.infer<typeof Community>;

export const SETTINGS_TOPIC = 'settings';

export const communities = operations('communities', {
  search: {
    method: 'GET',
    path: '/communities',
    summary: 'Find communities that chose to be listed',
    input: PageInput.extend({ q: Search.default('') }),
    output: pageOf(Community),
  },
  update: {
    method: 'PATCH',
    path: '/c/:slug/settings',
    summary: "Change a community's settings",
    input: CommunitySettings.partial(),
  },
  setLogo: {
    method: 'PUT',
    path: '/c/:slug/logo',
    summary: "Replace a community's logo",
    transfer: 'upload',
  },
  removeLogo: {
    method: 'DELETE',
    path: '/c/:slug/logo',
    summary: "Remove a community's logo",
  },
});
