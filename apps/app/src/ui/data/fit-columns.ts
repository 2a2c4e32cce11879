export interface Sized {
  /** The least it needs. Spare room is shared out in proportion. */
  width: number;
  /** Where the table would scroll sideways, such columns are left out, the lowest number first. */
  yields?: 1 | 2 | 3 | undefined;
}

export const widthOf = (columns: Sized[]) => columns.reduce((sum, { width }) => sum + width, 0);

export const fitColumns = <Column extends Sized>(columns: Column[], room: number) =>
  [1, 2, 3].reduce(
    (kept, turn) => (widthOf(kept) <= room ? kept : kept.filter(({ yields }) => yields !== turn)),
    columns,
  );
