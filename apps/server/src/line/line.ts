/** A line stops trying a call after this long. */
export const LINE_HOURS = 8;

export interface OutgoingFax {
  faxId: string;
  toNumber: string;
  pdf: AsyncIterable<Uint8Array>;
}

/** A line may use a call's id again, so it is only ever given together with the fax's. */
export interface CallRef {
  callId: string;
  faxId: string;
}

export type CallState =
  /** The line has no such call, and will never dial it. */
  | { kind: 'absent' }
  /** Set up, and whoever set it up may still start it. */
  | { kind: 'held' }
  | { kind: 'under-way' }
  | { kind: 'delivered' }
  | { kind: 'failed'; reason: string };

/** Where faxes leave. Every method rejects when the line cannot be reached. */
export interface FaxLine {
  /**
   * Sets a call up, and starts it only if `mayStart` answers true. A call that is not started by
   * the time this settles becomes absent.
   */
  call(fax: OutgoingFax, mayStart: (callId: string) => Promise<boolean>): Promise<void>;
  stateOf(call: CallRef): Promise<CallState>;
  /** Removes a call that has ended, with its document. */
  forget(call: CallRef): Promise<void>;
}
