/** Small enough that encoding one batch of large rows does not delay a request. */
const BATCH_SIZE = 50;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
