// The dev panel and the browser tests both import this file, so it uses nothing of Node's.
import type { FaxRequest } from '@flatleaf/contract/fax';
import { z } from 'zod';

export const SWITCHES_PATH = '/dev/fax-switches';
/** The list of accepted faxes. `/{serverJobId}` under it is the PDF as it was uploaded. */
export const RECEIVED_PATH = '/dev/received-faxes';

export const faxSwitchesSchema = z.object({
  /** While this is set, every fax is refused with it as the reason. */
  refuseWith: z.string().min(1).nullable(),
  /** How long a new job stays queued. */
  queuedMs: z.number().nonnegative(),
  /** How long its call then takes. */
  sendingMs: z.number().nonnegative(),
});
export type FaxSwitches = z.infer<typeof faxSwitchesSchema>;

export const DEFAULT_SWITCHES: FaxSwitches = { refuseWith: null, queuedMs: 0, sendingMs: 3000 };

export interface ReceivedFax extends FaxRequest {
  serverJobId: string;
  idempotencyKey?: string;
}

/** Changes the given switches, also for jobs under way, and returns them all. */
export async function setFaxSwitches(
  backendUrl: string,
  changes: Partial<FaxSwitches>,
): Promise<FaxSwitches> {
  const response = await fetch(backendUrl + SWITCHES_PATH, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  });
  return faxSwitchesSchema.parse(await response.json());
}

/** The faxes that the backend accepted, oldest first. A repeated request adds none. */
export async function receivedFaxes(backendUrl: string): Promise<ReceivedFax[]> {
  const response = await fetch(backendUrl + RECEIVED_PATH);
  return (await response.json()) as ReceivedFax[];
}

export async function receivedPdf(backendUrl: string, serverJobId: string): Promise<Uint8Array> {
  const response = await fetch(`${backendUrl}${RECEIVED_PATH}/${serverJobId}`);
  return new Uint8Array(await response.arrayBuffer());
}
