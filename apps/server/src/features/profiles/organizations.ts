import { deleteFiles } from '#features/files';
import { lockMembership, logActivity, updateMembership } from '#features/members';
import { prepared, type Member, type Reader, type Tx } from '#platform';
import { updateProfile } from './commands/update-profile';
import { entriesOf, valuesOf } from './entries';

// An organization's name and logo are its membership's name and photo, so that they stand wherever a person's would.

const readCategory = prepared((db, { id }: { id: string | null }) =>
  db.selectFrom('categories').select('forOrganizations').where('id', '=', id),
);

export const actsForOrganization = async (ctx: Reader<Member>) =>
  (await readCategory(ctx, { id: ctx.actor.membership.categoryId }))[0]?.forOrganizations ?? false;

/** For the actor's eyes alone, since it ignores the toggles. */
export async function ownOrganization(ctx: Reader<Member>) {
  if (!(await actsForOrganization(ctx))) return null;
  const { contactPerson = '', website = '' } = valuesOf(await entriesOf(ctx, ctx.actor.membership.id, true));
  return { contactPerson: String(contactPerson), website: String(website) };
}

interface Organization {
  name: string;
  logoId: string | undefined;
  website: string;
  contactPerson: string;
}

/** Turns the record of whoever applied into that of their organization. */
export async function becomeOrganization(tx: Tx, id: string, { name, logoId, ...values }: Organization) {
  const before = await lockMembership(tx, id);
  await updateMembership(tx, id, { name, photoId: logoId ?? before.photoId });
  if (logoId) await deleteFiles(tx, [before.photoId]);
  await updateProfile(tx, id, { values });
  await logActivity(tx, id, 'Recorded as an organization', {
    changes: [{ field: 'Name', from: before.name, to: name }],
  });
}
