/** Small enough that encoding one batch of large rows does not delay a request. */
const BATCH_SIZE = 50;

export function splitIntoBatches<Row>(rows: Row[], batchSize = BATCH_SIZE): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
