import type { RollView } from '@rollbook/contract/roll';
import { updateMembership } from '#features/members';
import { fold, newId } from '#platform';
import { addPerson } from '../builders';
import { seededRandom } from '../large/random';
import { generateRecordValues } from '../large/records';
import type { Demo } from './roll';

const LISTS: Record<string, RollView> = {
  'Due to renew': {
    status: 'active',
    expiresWithin: 30,
    sort: 'expiry',
    columns: 'number,category,expiry,email',
  },
  'Active without insurance': {
    status: 'active',
    fields: 'insured:is:no',
    columns: 'number,chapter,field.licence,field.payer',
  },
};

export async function seedRecords({ ctx, people, crowd }: Demo) {
  const members = [
    people.owner,
    people.faculty,
    people.member,
    people.colleague,
    ...crowd.map((id) => ({ id })),
  ];
  await generateRecordValues({ ctx, random: seededRandom(1), people: members });
  await ctx.transaction(async (tx) => {
    await updateMembership(tx, people.member.id, {
      phone: '020 7946 0142',
      address: '14 Viaduct Row\nLondon',
    });
    await addPerson(tx, { name: 'Henrike Vos', email: 'henrike.vos@example.org' });
    await tx.db
      .insertInto('savedLists')
      .values(
        Object.entries(LISTS).map(([name, view]) => ({
          id: newId(),
          membershipId: people.staff.id,
          name,
          sortName: fold(name),
          view,
        })),
      )
      .execute();
  });
}
