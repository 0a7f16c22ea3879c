import { vi } from 'vitest';

import { createLibrary } from '../../apps/mobile/lib/features/documents/library';
import { createFaxCalls } from '../../apps/mobile/lib/features/fax/calls';
import { createOutbox } from '../../apps/mobile/lib/features/fax/outbox';
import { bootDevice, type TestDevice } from './device';

export const SAMPLE_REQUEST = {
  toNumber: '+12025550100',
  installId: '0b7e6d52-6f0c-4a53-9d0b-3f1c2a9e8d41',
  coverNote: 'For Dr Okonkwo',
};
export const SAMPLE_PDF = { pieces: [new TextEncoder().encode('%PDF-1.7')], pages: 2, size: 8 };

/** The fax calls behind `fetch`, with no sockets or timers, so that a test can move the clock. */
export function stubFaxServer() {
  const server = {
    online: true,
    /** `lost` does what was asked and drops the reply. A function answers in the server's place. */
    fault: null as null | 'down' | 'lost' | (() => Response),
    calls: [] as { method: string; at: number }[],
    faxes: [] as { key: string; status: string; errorMessage: string | null }[],
    end(status: string, errorMessage: string | null = null) {
      for (const fax of server.faxes) {
        if (!/delivered|failed/.test(fax.status)) Object.assign(fax, { status, errorMessage });
      }
    },
  };
  vi.stubGlobal('fetch', async (url: string, { method = 'GET', headers }: RequestInit) => {
    server.calls.push({ method, at: Date.now() });
    if (server.fault === 'down') throw new TypeError('Failed to fetch');
    if (typeof server.fault === 'function') return server.fault();
    const key = new Headers(headers).get('Idempotency-Key') ?? url.split('/').at(-1)!;
    if (method === 'POST' && !server.faxes.some((fax) => fax.key === key)) {
      server.faxes.push({ key, status: 'sending', errorMessage: null });
    }
    if (server.fault === 'lost') throw new TypeError('Failed to fetch');
    const fax = server.faxes.find((known) => known.key === key);
    return fax
      ? Response.json({ ...fax, serverJobId: key })
      : Response.json({ code: 'not-found', errorMessage: 'No record.' }, { status: 404 });
  });
  return server;
}

/** A running outbox. Its cipher only flips bits, as real AES would finish outside the moved clock. */
export function runOutbox(server: { online: boolean }, device: TestDevice = bootDevice(), key = 1) {
  const library = createLibrary(device);
  const outbox = createOutbox({
    ...device,
    library,
    openDeviceKey: async () => ({
      encrypt: async (clear) => Uint8Array.from([key, ...clear.map((byte) => ~byte)]),
      async decrypt(sealed) {
        if (sealed[0] !== key) throw new Error('The key is wrong.');
        return sealed.slice(1).map((byte) => ~byte);
      },
    }),
  });
  const calls = createFaxCalls('http://127.0.0.1');
  const stop = outbox.start({ calls, isOnline: async () => server.online });
  return { device, library, outbox, stop };
}
