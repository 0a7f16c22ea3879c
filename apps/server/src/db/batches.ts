import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

/** A batch that hangs on a dead connection holds the next one up for no longer than this. */
const PATIENCE_MS = 250;

/**
 * A trip to the database costs more than the rows that it carries. Calls that come while one is under
 * way therefore share the next. `run` gives a result or an error for each item, in their order.
 */
export function inBatches<Item, Result>(
  run: (items: readonly Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  let underWay: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Item, Result>((items) => (underWay = run(items)), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn(dispatch) {
      const patience = sleep(PATIENCE_MS, undefined, { ref: false });
      void Promise.race([Promise.allSettled([underWay]), patience]).then(() =>
        setImmediate(dispatch),
      );
    },
  });
  return (item) => loader.load(item);
}
