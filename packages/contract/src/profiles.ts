import { z } from 'zod';
import { builtInField, FieldValues, FormattedField, Key } from './fields';
import { Person } from './members';
import { operations } from './operation';
import { Id, Named, PageInput, pageOf, Search } from './schemas';

export const Visibility = z.enum(['public', 'members', 'hidden']);
export type Visibility = z.infer<typeof Visibility>;

/** The fields that need no setting up. The contact details are the profile's own, not those of the office's record. */
export const BUILT_IN_FIELDS = [
  builtInField('headline', 'Headline', { hint: 'What you do, in a line.' }),
  builtInField('about', 'About', { kind: 'longText' }),
  builtInField('employer', 'Employer'),
  builtInField('contactPerson', 'Contact person', { format: 'name' }),
  builtInField('location', 'Location', { hint: 'A town or a region.' }),
  builtInField('website', 'Website', { format: 'url' }),
  builtInField('email', 'E-mail', { format: 'email' }),
  builtInField('phone', 'Phone', { format: 'phone' }),
  builtInField('address', 'Address', { kind: 'longText' }),
];

export const Profile = Person.extend({
  isOrganization: z.boolean(),
  fields: z
    .array(z.object(FormattedField.shape).pick({ id: true, label: true, kind: true, format: true }))
    .describe('Those that are filled in and that the viewer may see.'),
  values: FieldValues,
});
export type Profile = z.infer<typeof Profile>;

const Listing = z.object({
  listed: z.boolean().describe('False opts out of the directory, and of the public page with it.'),
  onPublicPage: z.boolean().describe('Agrees to be shown to signed-out visitors.'),
});

export const OwnProfile = Listing.extend({
  isOrganization: z.boolean(),
  isShown: z
    .boolean()
    .describe('Others see no field of someone who has lapsed, is suspended or is not admitted.'),
  fields: z.array(FormattedField),
  values: FieldValues,
  visibility: z.record(Key, Visibility),
  can: z.object({ beListed: z.boolean(), beOnPublicPage: z.boolean() }),
});
export type OwnProfile = z.infer<typeof OwnProfile>;

export const PreviewInput = z.object({ as: Visibility.exclude(['hidden']).default('members') });

export const profiles = operations('profiles', {
  mine: {
    method: 'GET',
    path: '/c/:slug/profile',
    summary: 'My profile, and who sees each field',
    output: OwnProfile,
  },
  update: {
    method: 'PATCH',
    path: '/c/:slug/profile',
    summary: 'Change my profile. What is left out stays as it is, and a blank value empties its field',
    input: Listing.extend({ values: FieldValues, visibility: z.record(Key, Visibility) }).partial(),
  },
  preview: {
    method: 'GET',
    path: '/c/:slug/profile/preview',
    summary: 'My page as an active member or the public gets it',
    input: PreviewInput,
    output: Profile,
  },
  get: {
    method: 'GET',
    path: '/c/:slug/directory/:id',
    summary: "A person's page, with what the caller may see",
    output: Profile.extend({ can: z.object({ edit: z.boolean() }) }),
  },
});

const Choice = z
  .string()
  .max(250)
  .regex(/^\w+:.+$/s, 'Write it as field:option.');

export const DirectoryFilter = z.object({
  q: Search.optional(),
  chapterId: Id.optional(),
  categoryId: Id.optional(),
  choices: z
    .union([Choice, z.array(Choice).max(10)])
    .optional()
    .describe("Options of the community's own profile fields, such as `languages:Welsh`."),
});
export type DirectoryFilter = z.infer<typeof DirectoryFilter>;

export const DirectoryEntry = Person.extend({
  summary: z.string().describe('The headline, employer and location, as far as the viewer may see them.'),
});
export type DirectoryEntry = z.infer<typeof DirectoryEntry>;

const listing = { input: PageInput.extend(DirectoryFilter.shape), output: pageOf(DirectoryEntry) };
const DirectorySettings = z.object({ hasPublicPage: z.boolean() });

export const directory = operations('directory', {
  list: {
    method: 'GET',
    path: '/c/:slug/directory',
    summary: 'Members who are active or in grace, by name. A search gives names first, and then profiles',
    ...listing,
  },
  filters: {
    method: 'GET',
    path: '/c/:slug/directory-filters',
    summary: 'What the directory and the public page can be filtered by',
    output: z.object({
      chapters: z.array(Named),
      categories: z.array(Named),
      fields: z.array(z.object({ id: Key, label: z.string(), options: z.array(z.string()) })),
    }),
  },
  publicList: {
    method: 'GET',
    path: '/c/:slug/public-directory',
    summary: 'The members who agreed to be on the public page, where the community has one',
    ...listing,
  },
  publicGet: {
    method: 'GET',
    path: '/c/:slug/public-directory/:id',
    summary: 'The public fields of someone on the public page',
    output: Profile,
  },
  listing: {
    method: 'GET',
    path: '/c/:slug/members/:id/listing',
    summary: 'Whether someone has opted out of the directory, for the office',
    output: z.object({ listed: z.boolean(), can: z.object({ change: z.boolean() }) }),
  },
  setListing: {
    method: 'PUT',
    path: '/c/:slug/members/:id/listing',
    summary: 'Opt a member who has no account out of the directory, or back in',
    input: Listing.pick({ listed: true }),
  },
  settings: {
    method: 'GET',
    path: '/c/:slug/directory-settings',
    summary: 'Whether the community has a public page, and its address',
    output: DirectorySettings.extend({ url: z.string() }),
  },
  saveSettings: {
    method: 'PUT',
    path: '/c/:slug/directory-settings',
    summary: 'Turn the public page on or off',
    input: DirectorySettings,
  },
});
