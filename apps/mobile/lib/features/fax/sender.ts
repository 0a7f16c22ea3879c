import { z } from 'zod';

import type { Device } from '../documents/library';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

const senderSchema = z.object({
  senderName: z.string().catch(''),
  senderNumber: z.string().catch(''),
  /** Has agreed that faxed pages leave the device. */
  agreed: z.boolean().catch(false),
});
export type Sender = z.infer<typeof senderSchema>;

/** What is remembered from one fax to the next. */
export function createSender(device: Device): StoredValue<Sender> {
  return createStoredValue(device, 'faxSender', senderSchema, senderSchema.parse({}));
}
