/** Text, a number written out so that no digit is lost, or a calendar date. */
export type Cell = string | { decimal: string } | { day: string } | null | undefined;

/** With just three decimals, a number could be taken for thousands. */
export const toPlainNumber = (number: number) => String(number).replace(/\.\d{3}$/, '$&0');

/** Rows as they are written. The first of all is the header. */
export type Batches = AsyncIterable<Cell[][]>;

/** A row as it is read, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  line: number;
  cells: string[];
}

/** One way to read a file: a sheet of a workbook, or text with one separator. */
export interface Reading {
  sheet: string | null;
  rows: () => AsyncIterable<SheetRow>;
}
