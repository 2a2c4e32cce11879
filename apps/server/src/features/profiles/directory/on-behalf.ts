import { getMember, logActivity } from '#features/members';
import { conflict, type Member, type Reader, type Tx } from '#platform';
import { updateProfile } from '../commands/update-profile';
import { loadSubject } from '../queries';

// Someone with no account opts out through the office.

export async function getListing(ctx: Reader<Member>, { id }: { id: string }) {
  await getMember(ctx, { id });
  const { listed, userId, erased, stage } = await loadSubject(ctx, id);
  return { listed, can: { change: userId === null && !erased && stage === 'admitted' } };
}

export async function setListing(tx: Tx<Member>, { id, listed }: { id: string; listed: boolean }) {
  if (!(await getListing(tx, { id })).can.change)
    throw conflict('The office can change this only for a member who has no account.');
  await updateProfile(tx, id, { listed });
  await logActivity(tx, id, listed ? 'Listed in the directory' : 'Taken out of the directory');
}
