import { LONG_JOB_WORKERS } from './engine';

/** One item is being read or written while each worker has another. */
const WINDOW = LONG_JOB_WORKERS + 1;

/** Makes a few items at a time and hands them to `take` in order, so that only a few are held. */
export async function makeInOrder<Item>(
  count: number,
  make: (index: number) => Promise<Item>,
  take: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  // Settled, so that a later item's failure waits for its turn instead of going unhandled.
  const started: Promise<PromiseSettledResult<Item>[]>[] = [];
  for (let index = 0; index < count; index++) {
    while (started.length < Math.min(WINDOW, count - index)) {
      started.push(Promise.allSettled([make(index + started.length)]));
    }
    const [outcome] = await started.splice(0, 1)[0];
    if (outcome.status === 'rejected') throw outcome.reason;
    await take(outcome.value, index);
  }
}
