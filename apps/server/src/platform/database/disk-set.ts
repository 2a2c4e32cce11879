export type DiskSet = Awaited<ReturnType<typeof openDiskSet>>;

/** A set of any size in flat memory: past a few megabytes, it spills into a temporary file. */
export async function openDiskSet() {
  const { default: Sqlite } = await import('better-sqlite3');
  const connection = new Sqlite('');
  connection.exec(
    'pragma cache_size = -8000; create table items (item text primary key) without rowid; begin',
  );
  const add = connection.prepare('insert or ignore into items values (?)');
  const has = connection.prepare('select 1 from items where item = ?');
  const after = connection
    .prepare<[string], string>('select item from items where item > ? order by item limit 1000')
    .pluck();
  return {
    /** Says whether it is new. */
    add: (item: string) => add.run(item).changes > 0,
    has: (item: string) => has.get(item) !== undefined,
    *[Symbol.iterator]() {
      for (let page = after.all(''); page.length > 0; page = after.all(page.at(-1) ?? '')) yield* page;
    },
    close: () => void connection.close(),
  };
}
