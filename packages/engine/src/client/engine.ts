import { EngineError } from '../model/failure';
import { Runner, type Ticket } from './runner';
import type { Engine, Transport } from './types';

/** As many long jobs as a phone can bear at once. */
export const LONG_JOB_WORKERS = 2;

class Pool {
  private waiting: Ticket[] = [];
  private readonly runners: Runner[];

  constructor(transport: Transport, size: number) {
    this.runners = Array.from({ length: size }, () => new Runner(transport, () => this.advance()));
  }

  add(ticket: Ticket): void {
    this.waiting.push(ticket);
    this.advance();
  }

  cancelWaiting(matches: (ticket: Ticket) => boolean): void {
    for (const ticket of this.waiting.filter(matches)) ticket.reject(new EngineError('cancelled'));
    this.waiting = this.waiting.filter((ticket) => !matches(ticket));
  }

  private advance(): void {
    this.cancelWaiting(({ signal }) => signal?.aborted === true);
    const runner = this.runners.find(({ idle }) => idle);
    if (!runner || this.waiting.length === 0) return;
    const urgent = this.waiting.findIndex(({ lane }) => lane !== 'background');
    runner.take(this.waiting.splice(Math.max(urgent, 0), 1)[0]);
  }
}

export function createEngine(transport: Transport): Engine {
  const live = new Pool(transport, 1);
  const long = new Pool(transport, LONG_JOB_WORKERS);

  return {
    run(name, input, options = {}) {
      let cancel: () => void;
      const result = new Promise<unknown>((resolve, reject) => {
        const ticket: Ticket = { ...options, name, input, resolve, reject };
        cancel = () => reject(new EngineError('cancelled'));
        options.signal?.addEventListener('abort', cancel);
        if (options.lane !== 'live') return long.add(ticket);
        live.cancelWaiting((stale) => stale.name === name);
        live.add(ticket);
      });
      return result.finally(() => options.signal?.removeEventListener('abort', cancel)) as never;
    },
  };
}
