import { memberFields } from '@rollbook/contract/member-fields';
import { directory, profiles } from '@rollbook/contract/profiles';
import { updateProfile } from '#features/profiles';
import { times } from '#test';
import { EVERYONE, ON_RECORD, SIGNED_IN, TAKING_PART } from '../personas';

const idOf = (persona) => (world) => ({ id: world[persona].id });

export const cases = [
  { operation: profiles.mine, allowed: ON_RECORD },
  { operation: profiles.update, allowed: ON_RECORD, input: () => ({ values: { phone: '020 7946 0000' } }) },
  { operation: profiles.preview, allowed: ON_RECORD },
  // `member` has made a field public, and `colleague` none.
  { operation: profiles.get, allowed: SIGNED_IN, input: idOf('member') },
  { operation: profiles.get, allowed: TAKING_PART, input: idOf('colleague') },
  { operation: profiles.get, allowed: ['applicant'], input: idOf('applicant') },

  { operation: directory.list, allowed: TAKING_PART, input: () => ({ limit: 100 }) },
  { operation: directory.list, allowed: TAKING_PART, input: () => ({ q: 'leeds' }) },
  { operation: directory.filters, allowed: EVERYONE },
  { operation: directory.publicList, allowed: EVERYONE },
  { operation: directory.publicGet, allowed: EVERYONE, input: idOf('member') },
  { operation: directory.publicGet, allowed: [], input: idOf('inGrace') },
  { operation: directory.listing, allowed: ['owner', 'membership'], input: idOf('member') },
  {
    operation: directory.setListing,
    allowed: ['owner', 'membership'],
    input: async ({ guild }) => ({ id: await guild.record(), listed: false }),
  },
  { operation: directory.settings, allowed: ['owner'] },
  { operation: directory.saveSettings, allowed: ['owner'], input: () => ({ hasPublicPage: true }) },
];

export async function seed({ owner, member, inGrace, secret }) {
  const hidden = () => secret('hidden', ['member'], { erased: true });
  const forMembers = () => secret('membersonly', ['member', 'colleague'], { erased: true });
  await owner.call(directory.saveSettings, { hasPublicPage: true });
  for (const id of ['hobby', 'school'])
    await owner.call(memberFields.create, { id, label: id, kind: 'text', scope: 'profile' });
  await member.call(profiles.update, {
    values: {
      location: 'Leeds',
      headline: forMembers(),
      about: forMembers(),
      school: forMembers(),
      employer: hidden(),
      hobby: hidden(),
      email: `${hidden()}@example.org`,
      address: hidden(),
    },
    visibility: { location: 'public', employer: 'hidden', hobby: 'hidden' },
    onPublicPage: true,
  });
  // Public, but its holder has not agreed to the public page.
  await inGrace.call(profiles.update, {
    values: { headline: secret('public', SIGNED_IN) },
    visibility: { headline: 'public' },
  });
}

export const grow = ({ guild }, rows) =>
  times(rows, async () => {
    const id = await guild.record();
    await guild.transaction((tx) =>
      updateProfile(tx, id, { values: { location: 'Leeds' }, onPublicPage: true }),
    );
  });
