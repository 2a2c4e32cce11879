export const PART_BYTES = 1024 * 1024;

/** A row to a line, for whoever opens a backup by hand. */
export const toPart = (rows: string[]) => `[\n${rows.join(',\n')}\n]\n`;

export const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

/** `from` is a table's name, or a query. */
export const asSource = (from: string) => (/^\w+$/.test(from) ? quoted(from) : `(${from}) as source`);
