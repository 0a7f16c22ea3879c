/** An error as it crosses between the app and a worker. */
export interface Failure {
  code: string;
  message: string;
}

/**
 * A job's failure. `code` is what the app picks its message by: `cancelled`, `crashed`,
 * `unexpected`, or one that the job names.
 */
export class EngineError extends Error implements Failure {
  override name = 'EngineError';

  constructor(
    readonly code: string,
    message: string = code,
  ) {
    super(message);
  }
}

export function toFailure(error: unknown): Failure {
  return {
    code: error instanceof EngineError ? error.code : 'unexpected',
    message: error instanceof Error ? error.message : String(error),
  };
}

export function isCancellation(error: unknown): boolean {
  return error instanceof EngineError && error.code === 'cancelled';
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new EngineError('cancelled');
}
