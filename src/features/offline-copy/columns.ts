/** One list for each field. Like values side by side compress far better than rows do. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

export function toColumns<Row, Field extends keyof Row>(
  rows: Row[],
  fields: Field[],
): Columns<Pick<Row, Field>> {
  const columns = fields.map((field) => [field, rows.map((row) => row[field])]);
  return Object.fromEntries(columns) as Columns<Pick<Row, Field>>;
}

/** Turns each number of a series into its whole-number step from the one before. */
export function stepWriter(scale: number): (value: number) => number {
  let previous = 0;
  return (value) => {
    const step = Math.round(value * scale) - previous;
    previous += step;
    return step;
  };
}

export function stepReader(scale: number): (step: number) => number {
  let total = 0;
  return (step) => (total += step) / scale;
}

/** Cuts a list or a text into runs of `size`. An empty one is one empty run. */
export function runsOf<T extends { length: number; slice(from: number, to: number): T }>(
  whole: T,
  size: number,
): T[] {
  const length = Math.max(1, Math.ceil(whole.length / size));
  return Array.from({ length }, (_, run) => whole.slice(run * size, (run + 1) * size));
}
