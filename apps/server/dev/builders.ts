import { addToDay } from '@rollbook/contract/calendar';
import type { Duty } from '@rollbook/contract/roles';
import { createUser, hashPassword } from '#features/accounts';
import { admitMember, createMembership, grantDuty } from '#features/members';
import type { Tx } from '#platform';

/** The password of everyone in the demo and in the tests. */
export const PASSWORD = 'rollbook-demo';
export const passwordHash = await hashPassword(PASSWORD);

export const addUser = (
  tx: Tx,
  user: { name: string; email: string; emailProven?: boolean; isOperator?: boolean },
) => createUser(tx, { emailProven: true, ...user, passwordHash });

type Grant = Parameters<typeof grantDuty>[2];

export type PersonDetails = Parameters<typeof createMembership>[1] & {
  duties?: (Duty | Grant)[];
  /** Admits them, with a year's term that ends this many days from today. */
  endsInDays?: number;
};

export async function addPerson(
  tx: Tx,
  { duties = [], endsInDays, ...record }: PersonDetails,
): Promise<string> {
  const id = await createMembership(tx, record);
  if (endsInDays !== undefined && record.categoryId) {
    const endsOn = addToDay(tx.today, { days: endsInDays });
    const startsOn = addToDay(endsOn, { years: -1, days: 1 });
    await admitMember(tx, id, { categoryId: record.categoryId, startsOn, endsOn }, startsOn);
  }
  for (const duty of duties) await grantDuty(tx, id, typeof duty === 'string' ? { duty } : duty);
  return id;
}
