import { sql, type CreateTableBuilder, type Kysely, type RawBuilder } from 'kysely';
import type { Tables } from '#platform';
import type { ColumnKind, Engine } from './engine';

/** A trailing `?` allows null. */
type Column = ColumnKind | `${ColumnKind}?`;

interface TableOptions<Name extends string> {
  /** Defaults to `id`. */
  key?: Name[];
  /** Rows are short and read by their key, so are best stored in its order. Assumed where the key is most of the row. */
  readByKey?: boolean;
  /** Column to the table whose `id` it holds. That row cannot be deleted while this one points at it. */
  references?: Partial<Record<Name, string>>;
  /** The same, but this row is deleted with that one. */
  belongsTo?: Partial<Record<Name, string>>;
}

/** What a migration may do. A community's keys, foreign keys and indexes all begin with `communityId`. */
export class Schema {
  constructor(
    private readonly db: Kysely<Tables>,
    private readonly engine: Engine,
    private readonly communityTables: Set<string>,
  ) {}

  async communityTable<Name extends string>(
    name: string,
    columns: Record<Name, Column>,
    options: TableOptions<NoInfer<Name>> = {},
  ) {
    // A row that must point at another of the community's needs no second check that the community exists.
    const hasParent = Object.entries<string | undefined>({
      ...options.references,
      ...options.belongsTo,
    }).some(
      ([column, target = '']) => this.communityTables.has(target) && !columns[column as Name].endsWith('?'),
    );
    this.communityTables.add(name);
    await this.#create(
      name,
      { communityId: 'text', ...columns },
      hasParent ? options : { ...options, references: { ...options.references, communityId: 'communities' } },
    );
  }

  async globalTable<Name extends string>(
    name: string,
    columns: Record<Name, Column>,
    options: TableOptions<NoInfer<Name>> = {},
  ) {
    await this.#create(name, columns, options);
  }

  /**
   * `purpose` names the index: `memberships` and `byName` give `memberships_by_name`. A `sparse` one leaves out the rows
   * whose first column is null.
   */
  async index(
    table: string,
    purpose: string,
    columns: string[],
    { unique = false, acrossCommunities = false, sparse = false } = {},
  ) {
    let index = this.db.schema
      .createIndex(`${table}_${purpose}`)
      .on(table)
      .columns(acrossCommunities ? columns : this.#keyIn(table, columns));
    if (sparse) index = index.where(sql.ref(columns[0] ?? ''), 'is not', null);
    await (unique ? index.unique() : index).execute();
  }

  /** A column that may not be null needs `fill`, the value for the rows that exist. */
  async addColumn(table: string, name: string, column: Column, fill?: string | number | boolean) {
    await this.db.schema
      .alterTable(table)
      .addColumn(name, this.#typeOf(column), (added) => (fill === undefined ? added : added.defaultTo(fill)))
      .execute();
  }

  /** Lets a catalogue follow the table. A change is logged under the row's `idColumn`, which must never change. */
  async logChanges(table: string, idColumn = 'id') {
    for (const statement of this.engine.logChangesSql(table, idColumn)) await this.run(sql.raw(statement));
  }

  async run(statement: RawBuilder<unknown>) {
    await statement.execute(this.db);
  }

  async #create(
    name: string,
    columns: Record<string, Column>,
    { key = ['id'], references, belongsTo, readByKey }: TableOptions<string>,
  ) {
    let table: CreateTableBuilder<string, string> = this.db.schema.createTable(name);
    for (const [column, kind] of Object.entries(columns)) table = table.addColumn(column, this.#typeOf(kind));
    table = table.addPrimaryKeyConstraint(`${name}_key`, this.#keyIn(name, key));
    for (const [column, target = ''] of Object.entries({ ...references, ...belongsTo })) {
      table = table.addForeignKeyConstraint(
        `${name}_${column}`,
        this.#keyIn(target, [column]),
        target,
        this.#keyIn(target, ['id']),
        (link) => link.onDelete(belongsTo?.[column] ? 'cascade' : 'no action'),
      );
    }
    const isMostlyKey = readByKey ?? this.#keyIn(name, key).length * 2 > Object.keys(columns).length;
    await table.modifyEnd(sql.raw(this.engine.tableOptions[isMostlyKey ? 'mostlyKey' : 'usual'])).execute();
  }

  #keyIn(table: string, columns: string[]) {
    return this.communityTables.has(table) ? ['communityId', ...columns] : columns;
  }

  #typeOf(column: Column) {
    const type = this.engine.columnTypes[column.replace('?', '') as ColumnKind];
    return sql.raw(column.endsWith('?') ? type : `${type} not null`);
  }
}
