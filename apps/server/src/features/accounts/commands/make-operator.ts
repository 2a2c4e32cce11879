import type { Tx } from '#platform';

export async function makeOperator({ db }: Tx, userId: string) {
  await db.updateTable('users').set({ isOperator: true }).where('id', '=', userId).execute();
}
