import type { Bytes } from './bytes';
import type { Failure } from './failure';

// What the app and the page in its hidden web view agree on. Each worker has a channel of the wire.

/** The page's first message, sent outside the wire. */
export const SHELL_READY = 'ready';

/** The page's global function that takes a frame from the app. */
export const SHELL_INBOX = 'receiveFrame';

/** The channel on which the page asks for parts of the engine. */
export const PARTS_CHANNEL = 'parts';

export interface PartRequest {
  name: string;
}

export type PartReply = PartRequest & ({ bytes: Bytes } | { failure: Failure });
