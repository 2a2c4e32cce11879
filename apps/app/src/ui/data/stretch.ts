/** The rows from `first` up to but not including `end`. */
export interface Stretch {
  first: number;
  end: number;
}

/** The heights of a list's rows. One that was never measured counts as `guess`. */
export function ruler(measured: (number | undefined)[], count: number, guess: number) {
  /** The row that lies at this height, or else the nearest. */
  function rowAt(height: number) {
    let row = 0;
    while (row < count - 1 && (height -= measured[row] ?? guess) >= 0) row++;
    return row;
  }
  return {
    between: (top: number, bottom: number): Stretch => ({
      first: rowAt(top),
      end: Math.min(count, rowAt(bottom) + 1),
    }),
    heightOf: (first: number, end: number) => {
      let height = 0;
      for (let row = first; row < end; row++) height += measured[row] ?? guess;
      return height;
    },
  };
}

/** One step from what is drawn to what is wanted, with at most `step` new rows. Those in view come first. */
export function stepTowards(drawn: Stretch, wanted: Stretch, inView: Stretch, step: number): Stretch {
  if (drawn.end <= wanted.first || drawn.first >= wanted.end)
    return { first: inView.first, end: Math.min(wanted.end, inView.first + step) };
  const [first, end] = [Math.max(drawn.first, wanted.first), Math.min(drawn.end, wanted.end)];
  return first > inView.first || end === wanted.end
    ? { first: Math.max(wanted.first, first - step), end }
    : { first, end: Math.min(wanted.end, end + step) };
}
