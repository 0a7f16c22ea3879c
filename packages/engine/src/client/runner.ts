import { EngineError, toFailure } from '../model/failure';
import { LOAD_PART, type FromWorker } from '../model/protocol';
import type { RunOptions, Transport, WorkerLink } from './types';

/** How long a cancelled job may run on, so that a short one does not cost a warm worker. */
const CANCEL_GRACE_MS = 400;

type Callback = (argument: unknown) => unknown;

export interface Ticket extends RunOptions {
  name: string;
  input: object;
  resolve: (output: unknown) => void;
  reject: (error: unknown) => void;
}

/** One worker, started when first needed, and the job that it is running. */
export class Runner {
  private link: WorkerLink | null = null;
  private ticket: Ticket | null = null;
  private mayRepeat = false;
  private grace: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly onIdle: () => void,
  ) {}

  get idle(): boolean {
    return this.ticket === null;
  }

  take(ticket: Ticket): void {
    this.ticket = ticket;
    this.mayRepeat = true;
    ticket.signal?.addEventListener('abort', this.cancel);
    this.start(ticket);
  }

  private start(ticket: Ticket): void {
    const input: Record<string, unknown> = {};
    const callbacks: string[] = [];
    for (const [key, value] of Object.entries(ticket.input)) {
      if (typeof value === 'function') callbacks.push(key);
      else input[key] = value;
    }
    try {
      this.link ??= this.transport.spawn({ onMessage: this.receive, onDeath: this.recover });
      this.link.send({ type: 'start', name: ticket.name, input, callbacks });
    } catch (error) {
      ticket.reject(error);
      this.finish();
    }
  }

  private readonly receive = (message: FromWorker): void => {
    const { ticket, link } = this;
    if (!ticket || !link) return;
    if (message.type === 'question') return void this.answer(ticket, link, message);
    if (message.type === 'progress') return ticket.onProgress?.(message.fraction);
    if (message.type === 'done') ticket.resolve(message.output);
    else ticket.reject(new EngineError(message.failure.code, message.failure.message));
    this.finish();
  };

  private async answer(
    ticket: Ticket,
    link: WorkerLink,
    { question, callback, argument }: FromWorker & { type: 'question' },
  ): Promise<void> {
    const offered = { ...ticket.input, [LOAD_PART]: this.transport.loadPart };
    try {
      if (ticket.signal?.aborted) throw new EngineError('cancelled');
      const value = await (offered as Record<string, Callback>)[callback](argument);
      if (link === this.link) link.send({ type: 'answer', question, value });
    } catch (error) {
      ticket.reject(error);
      if (link === this.link) link.send({ type: 'refusal', question, failure: toFailure(error) });
    }
  }

  private readonly recover = (): void => {
    this.link = null;
    const { ticket } = this;
    if (!ticket) return;
    if (this.mayRepeat) {
      this.mayRepeat = false;
      return this.start(ticket);
    }
    ticket.reject(new EngineError('crashed'));
    this.finish();
  };

  private readonly cancel = (): void => {
    this.mayRepeat = false;
    this.grace = setTimeout(() => {
      this.link?.stop();
      this.link = null;
      this.finish();
    }, CANCEL_GRACE_MS);
  };

  private finish(): void {
    clearTimeout(this.grace);
    this.ticket?.signal?.removeEventListener('abort', this.cancel);
    this.ticket = null;
    this.onIdle();
  }
}
