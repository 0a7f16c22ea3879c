import { z } from 'zod';

export const MOST_TRIES = 5;
const WAIT_MS = 30_000;

export const triesSchema = z.object({ wrong: z.int(), lastAt: z.number() });
export type Tries = z.infer<typeof triesSchema>;

export const NO_TRIES: Tries = { wrong: 0, lastAt: 0 };

/** A clock that was put back by hours must not shut the owner out for hours. */
export function secondsToWait({ wrong, lastAt }: Tries): number {
  if (wrong < MOST_TRIES) return 0;
  return Math.max(0, Math.ceil((WAIT_MS - Math.abs(Date.now() - lastAt)) / 1000));
}

/** The count starts again after each wait. */
export function afterWrongTry({ wrong }: Tries): Tries {
  return { wrong: (wrong % MOST_TRIES) + 1, lastAt: Date.now() };
}
