import DataLoader from 'dataloader';

/** Joins the calls of one turn of the event loop into one. Nothing is cached between turns. */
export function batched<Key, Value>(
  loadAll: (keys: readonly Key[]) => Promise<(Value | Error)[]>,
  maxBatchSize = 1000,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadAll, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(key);
}
