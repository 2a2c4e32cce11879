import { temporaryInstallation } from '../dev/installation';

/** Set this to run the tests on PostgreSQL. */
const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);
export const emptyInstallation = () => temporaryInstallation(TEST_DATABASE_URL);

/** The tables in which some value contains this lower-case text. */
export async function tablesHolding({ runtime }, text) {
  const { read, columnsSql } = runtime.database.engine;
  const holding = [];
  for (const table of new Set((await read(columnsSql, [])).rows.map(({ tableName }) => tableName))) {
    if (
      JSON.stringify((await read(`select * from "${table}"`, [])).rows)
        .toLowerCase()
        .includes(text)
    )
      holding.push(table);
  }
  return holding.sort();
}
