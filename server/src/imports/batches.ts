/** Lazy, so that only one batch of a generator's items is in memory at a time. */
export function* splitIntoBatches<Item>(
  items: Iterable<Item>,
  batchSize: number,
): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
