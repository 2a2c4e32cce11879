import type { Tables, Tx } from '#platform';

type Sealed = {
  [Name in keyof Tables]: {
    purpose: string;
    table: Name;
    column: keyof Tables[Name];
    /** A column whose index leads to the row. */
    foundBy: keyof Tables[Name];
    only?: Partial<Tables[Name]>;
  };
}[keyof Tables];

/** Wherever something from `keys.encrypt` is stored. */
const SEALED: Sealed[] = [
  { purpose: 'authenticator key', table: 'users', column: 'authenticatorKey', foundBy: 'id' },
  { purpose: 'gateway keys', table: 'gateways', column: 'sealedKeys', foundBy: 'communityId' },
  { purpose: 'messaging gateway', table: 'messagingGateways', column: 'sealed', foundBy: 'communityId' },
  {
    purpose: 'mail server',
    table: 'serverValues',
    column: 'value',
    foundBy: 'name',
    only: { name: 'mail server' },
  },
];

export async function reseal({ dbAcrossCommunities: db, keys }: Tx, next: Tx['keys']) {
  // Any one table will do for the builder's types.
  for (const { purpose, table, column, foundBy, only = {} } of SEALED as Extract<
    Sealed,
    { table: 'serverValues' }
  >[]) {
    const holders = db.selectFrom(table).select([foundBy, column]).where(column, '!=', '');
    for (const row of await holders.where((eb) => eb.and(only)).execute())
      await db
        .updateTable(table)
        .set(column, next.encrypt(purpose, keys.decrypt(purpose, row[column])))
        .where((eb) => eb.and(row))
        .execute();
  }
}
