import { randomUUID } from 'node:crypto';

import type { Library } from '../../apps/mobile/lib/features/documents/library';
import type { FaxJob } from '../../apps/mobile/lib/features/fax/types';
import { renameSignature } from '../../apps/mobile/lib/features/markup/signatures';
import type { TestDevice } from './device';
import { addDocument, type SampleDocument } from './documents';
import { addScrawl } from './marks';
import { flatPage } from './photos';

export const LONG_NAME =
  'Wohnungsgeberbestätigungsformular and the annex about the deposit, the keys, the garden and the shared entrance';

const { text } = flatPage({ longEdge: 100 });

const DOCUMENTS: SampleDocument[] = [
  { title: 'Blurred', pages: [{ status: 'failed' }] },
  { title: 'Groceries', folder: 'Receipts', pages: [{ drawing: { kind: 'receipt' } }] },
  { title: 'Passport', password: 'abcd1' },
  { title: LONG_NAME, folder: LONG_NAME, pages: [{ drawing: { kind: 'invoice' }, rotation: 90 }] },
  { title: 'Lease', pages: [{ text }, {}, {}] },
];

function faxJob(documentId: string, outcome: Partial<FaxJob>): FaxJob {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    documentId,
    toNumber: '+12025550100',
    pages: 3,
    cover: true,
    serverJobId: 'f_1',
    status: 'delivered',
    errorMessage: null,
    hold: null,
    misses: 0,
    installId: '',
    idempotencyKey: '',
    mayArrive: false,
    retrying: false,
    hasParcel: false,
    createdAt: now,
    updatedAt: now,
    dueAt: 0,
    expiresAt: 0,
    ...outcome,
  };
}

/** Fills a device with one of everything: folders, a lock, trash, signatures, faxes and long names. */
export async function addHousehold(library: Library, device: TestDevice): Promise<void> {
  let id = await addDocument(library, { title: LONG_NAME });
  await library.describe(id, { deletedAt: new Date().toISOString() });
  for (const sample of DOCUMENTS) id = await addDocument(library, sample);
  await addScrawl(device);
  await renameSignature(device, (await addScrawl(device)).id, LONG_NAME);
  const busy = { status: 'failed', errorMessage: 'The line was busy.', hasParcel: true } as const;
  device.disk.keyValue.set('faxJobs', JSON.stringify([faxJob(id, {}), faxJob(id, busy)]));
}
