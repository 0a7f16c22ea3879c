import type { RefusalCode } from '@flatleaf/contract/refusal';

/** A request that is turned down. Its message is for the person who sent it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
